import {describe, expect, it} from 'vitest';
import {
  compareClock,
  convertLocalTime,
} from '../../../src/adapters/uhppote/clock.js';
import {setClock} from '../../support/clock.js';
import {startUhppoteFixture} from '../../support/uhppote/adapterFixture.js';

describe("a controller's clock", () => {
  it('is set to site time on connecting', async () => {
    setClock('2026-07-01T10:00:10Z');

    const {controller} = await startUhppoteFixture();

    expect(controller.getClock().toISOString()).toMatch(/^2026-07-01T12:00/);
  });

  it.each([
    ['13:59:59', 0],
    ['13:59:57', -3],
  ])('that reads %s at 14:00:00 drifts by %d s', (time, expectedSeconds) => {
    setClock('2026-06-15T12:00:00Z');

    const {driftSeconds} = compareClock(`2026-06-15T${time}`, 'Europe/Paris');

    expect(driftSeconds).toBe(expectedSeconds);
  });

  it('is corrected when it drifts', async () => {
    setClock('2026-07-01T10:00:10Z');
    const {controller} = await startUhppoteFixture();

    controller.memory.clockOffsetMs -= 120_000;

    await expect
      .poll(() => controller.getClock().toISOString())
      .toMatch(/T12:00/);
  });

  it.each([
    ['starts', '2026-03-29T00:59:00Z', '2026-03-29T01:00:10Z', /T03:00/],
    ['ends', '2026-10-25T00:59:00Z', '2026-10-25T01:00:10Z', /T02:00/],
  ])(
    'is changed when daylight saving %s',
    async (_change, before, after, expectedTime) => {
      setClock(before);
      const {controller} = await startUhppoteFixture();

      setClock(after);

      await expect
        .poll(() => controller.getClock().toISOString())
        .toMatch(expectedTime);
    },
  );
});

describe('convertLocalTime', () => {
  it.each(['2026-10-25T00:30:00.000Z', '2026-10-25T01:30:00.000Z'])(
    'places a new record of the repeated hour at %s',
    instant => {
      setClock(Date.parse(instant) + 2000);

      const time = convertLocalTime('2026-10-25T02:30:00', 'Europe/Paris');

      expect(time?.toISOString()).toBe(instant);
    },
  );

  it.each([
    '0000-00-00T00:00:00',
    '2026-1f-01T00:00:00',
    '2000-01-01T00:04:10',
    '2026-06-15T14:01:00',
  ])('refuses the impossible time %s', localTime => {
    setClock('2026-06-15T12:00:00Z');

    expect(convertLocalTime(localTime, 'Europe/Paris')).toBeNull();
  });

  it('limits a time within the allowed drift to the present', () => {
    setClock('2026-06-15T12:00:00Z');

    const time = convertLocalTime('2026-06-15T14:00:04', 'Europe/Paris');

    expect(time?.getTime()).toBeLessThanOrEqual(Date.now());
  });
});
