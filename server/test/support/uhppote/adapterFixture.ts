import {createUhppoteAdapter} from '../../../src/adapters/uhppote/adapter.js';
import type {ManagedControllerRepository} from '../../../src/adapters/uhppote/repository.js';
import {parseUhppoteSettings} from '../../../src/adapters/uhppote/settings.js';
import {createLogger} from '../../../src/runtime/logger.js';
import {createDriverConfiguration} from '../../../src/siteFile/conversion.js';
import {siteFileSchema} from '../../../src/siteFile/schema.js';
import {startRecordedAdapter} from '../recordedAdapter.js';
import {startFakeController, type FakeController} from './fakeController.js';
import {createSiteFileInput, type SiteFileInput} from './testSiteFile.js';

/** Counts every controller as adopted. */
const MANAGED_CONTROLLERS: ManagedControllerRepository = {
  isManaged: async () => true,
  markManaged: async () => {},
};

export function createTestAdapter(
  siteFileInput: SiteFileInput,
  managedControllers = MANAGED_CONTROLLERS,
) {
  return createUhppoteAdapter(
    parseUhppoteSettings(
      createDriverConfiguration(siteFileSchema.parse(siteFileInput), 'uhppote'),
    ),
    managedControllers,
    createLogger('silent'),
  );
}

/** Starts the adapter against a fake controller, which `prepare` and the site file it receives can alter first. */
export async function startUhppoteFixture(
  prepare?: (controller: FakeController, siteFile: SiteFileInput) => unknown,
) {
  const controller = await startFakeController();
  const siteFileInput = createSiteFileInput(controller.connection);
  await prepare?.(controller, siteFileInput);
  const adapter = createTestAdapter(siteFileInput);
  return {controller, ...(await startRecordedAdapter(adapter))};
}
