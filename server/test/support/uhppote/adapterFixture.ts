import {createUhppoteAdapter} from '../../../src/adapters/uhppote/adapter.js';
import type {CardDigestRepository} from '../../../src/adapters/uhppote/repository.js';
import {parseUhppoteSettings} from '../../../src/adapters/uhppote/settings.js';
import {createLogger} from '../../../src/runtime/logger.js';
import {createDriverConfiguration} from '../../../src/siteFile/conversion.js';
import {siteFileSchema} from '../../../src/siteFile/schema.js';
import {startRecordedAdapter} from '../recordedAdapter.js';
import {startFakeController, type FakeController} from './fakeController.js';
import {createSiteFileInput, type SiteFileInput} from './testSiteFile.js';

export function createMemoryDigestRepository(): CardDigestRepository {
  const digestsByControllerId = new Map<string, Map<number, string>>();

  function getDigests(controllerId: string) {
    const digests = digestsByControllerId.get(controllerId) ?? new Map();
    digestsByControllerId.set(controllerId, digests);
    return digests;
  }

  return {
    listDigests: async controllerId => new Map(getDigests(controllerId)),
    saveDigest: async (controllerId, cardNumber, digest) =>
      void getDigests(controllerId).set(cardNumber, digest),
    deleteDigest: async (controllerId, cardNumber) =>
      void getDigests(controllerId).delete(cardNumber),
  };
}

export function createTestAdapter(
  siteFileInput: SiteFileInput,
  digestRepository = createMemoryDigestRepository(),
) {
  return createUhppoteAdapter(
    parseUhppoteSettings(
      createDriverConfiguration(siteFileSchema.parse(siteFileInput), 'uhppote'),
    ),
    digestRepository,
    createLogger('silent'),
  );
}

/** Starts the adapter against a fake controller, which `prepare` and the site file it receives can alter first. */
export async function startUhppoteFixture(
  prepare?: (controller: FakeController, siteFile: SiteFileInput) => unknown,
  digestRepository?: CardDigestRepository,
) {
  const controller = await startFakeController();
  const siteFileInput = createSiteFileInput(controller.connection);
  await prepare?.(controller, siteFileInput);
  const adapter = createTestAdapter(siteFileInput, digestRepository);
  return {controller, ...(await startRecordedAdapter(adapter))};
}
