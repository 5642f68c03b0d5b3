import {afterEach, beforeEach, describe, expect, it, vi} from 'vitest';
import {demoInstallation} from '../../dev/demoInstallation.js';
import {createActivityGenerator} from '../../dev/simulator/activityGenerator.js';
import {createEquipmentSimulator} from '../../dev/simulator/equipmentSimulator.js';

const HOUR_MS = 3_600_000;

function createObservedGenerator() {
  const simulator = createEquipmentSimulator(demoInstallation);
  return {
    reportEvent: vi.spyOn(simulator, 'reportEvent'),
    generator: createActivityGenerator(demoInstallation, simulator),
  };
}

describe('activity generator', () => {
  beforeEach(() => void vi.useFakeTimers());
  afterEach(() => void vi.useRealTimers());

  it('reports events while enabled', async () => {
    const {generator, reportEvent} = createObservedGenerator();

    generator.setEnabled(true);
    await vi.advanceTimersByTimeAsync(HOUR_MS);

    expect(reportEvent).toHaveBeenCalled();
  });

  it('reports nothing once disabled', async () => {
    const {generator, reportEvent} = createObservedGenerator();
    generator.setEnabled(true);

    generator.setEnabled(false);
    await vi.advanceTimersByTimeAsync(HOUR_MS);

    expect(reportEvent).not.toHaveBeenCalled();
  });
});
