import {readFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {describe, expect, it} from 'vitest';
import {createEquipmentSimulator} from '../../dev/simulator/equipmentSimulator.js';
import {createLogger} from '../../src/runtime/logger.js';
import {
  createInstallation,
  createDriverConfiguration,
} from '../../src/siteFile/conversion.js';
import {loadSiteFile} from '../../src/siteFile/load.js';
import {createOptionalAdapters} from '../../src/siteFile/adapters.js';
import {connectConsole} from '../support/equipment.js';
import {writeTemporaryFile} from '../support/files.js';
import {startTestServer} from '../support/testServer.js';

const EXAMPLE_PATH = fileURLToPath(
  new URL('../../site.example.json', import.meta.url),
);
const exampleText = readFileSync(EXAMPLE_PATH, 'utf8');
const example = loadSiteFile({SITE_CONFIG_PATH: EXAMPLE_PATH});

function loadText(text: string) {
  return loadSiteFile({SITE_CONFIG_PATH: writeTemporaryFile(text)});
}

describe('the example site file', () => {
  it('wires doors and floors to their controllers', () => {
    const {controllers} = createDriverConfiguration(example, 'uhppote');

    expect(controllers).toMatchObject([
      {
        connection: {port: 60000},
        wirings: [
          {accessPointId: 'main-entrance', relayNumber: 1, unlockSeconds: 5},
          {accessPointId: 'server-room', relayNumber: 2, hasKeypad: true},
        ],
      },
      {
        wirings: [
          {accessPointId: 'main-elevator-g', hasDoorContact: false},
          {accessPointId: 'main-elevator-1', relayNumber: 2},
        ],
      },
    ]);
  });

  it('gives an installation without manufacturer details', () => {
    const definitionText = JSON.stringify(createInstallation(example));

    expect(definitionText).toContain('offices-partition');
    expect(definitionText).not.toMatch(/192\.0\.2|Topic|relay|serial|path/);
  });
});

describe('loadSiteFile', () => {
  it.each([
    [
      '"Europe/London"',
      '"Europe/Londres"',
      'timeZone = "Europe/Londres": Expected an IANA',
    ],
    ['"relayNumber": 1', '"relayNumber": 5', 'doors[0].relayNumber = 5: '],
    [
      '"relayNumber": 2',
      '"relayNumber": 1',
      'doors[1].relayNumber = 1: Already used by doors[0]',
    ],
    [
      '"id": "server-room"',
      '"id": "office"',
      'doors[1].id = "office": Already used by sites[0]',
    ],
    [
      '423100002',
      '423100001',
      'controllers[1].serialNumber = 423100001: Already used',
    ],
    [
      '"192.0.2.21"',
      '"255.255.255.255"',
      'controllers[0].address = "255.255.255.255": Expected a unicast',
    ],
    [
      '"end": "18:00"',
      '"end": "25:00"',
      'schedules[1].intervals[0].end = "25:00": ',
    ],
    [
      '"name": "Head office"',
      '"name": "Head office", "workingHoursScheduleId": "days"',
      'sites[0].workingHoursScheduleId = "days": No such id',
    ],
    [
      '"unlockScheduleId": "always"',
      '"unlockScheduleId": "lobby-camera"',
      'elevatorCabs[0].floors[0].unlockScheduleId = "lobby-camera": No such id',
    ],
    [
      '"serialNumber"',
      '"driver": "acme", "serialNumber"',
      'controllers[0].driver = "acme": ',
    ],
    [
      '"serialNumber"',
      '"prot": 1, "serialNumber"',
      'controllers[0]: Unrecognized key: "prot"',
    ],
    ['"hasKeypad"', '"isPinRequired"', 'Requires hasKeypad: true'],
    ['"hasKeypad"', '"hasKeyPad"', 'doors[1]: Unrecognized key: "hasKeyPad"'],
    [
      'mqtts://',
      'mqtts://user:secret@',
      'intrusion.mqtt.brokerUrl = "mqtts://***@broker.example.com": ',
    ],
    ['"sites":', '"sites"', 'Cannot read site file'],
  ])('explains %s changed to %s', (original, replacement, expectedMessage) => {
    const text = exampleText.replace(original, replacement);

    expect(() => loadText(text)).toThrow(expectedMessage);
  });

  it('defaults a controller to the driver uhppote', () => {
    const text = exampleText.replaceAll(
      '"serialNumber"',
      '"driver": "uhppote", "serialNumber"',
    );

    expect(loadText(text)).toEqual(example);
  });

  it('accepts a byte order mark', () => {
    expect(loadText(`\uFEFF${exampleText}`)).toEqual(example);
  });

  it('requires SITE_CONFIG_PATH', () => {
    expect(() => loadSiteFile({})).toThrow('SITE_CONFIG_PATH');
  });
});

describe('createOptionalAdapters', () => {
  const logger = createLogger('silent');

  it('creates no adapter for a missing section', () => {
    const adapters = createOptionalAdapters(
      {...example, video: undefined},
      {},
      logger,
    );

    expect(adapters).toEqual({intrusion: expect.any(Object), video: undefined});
  });

  it('refuses a username without a password', () => {
    const environment = {MQTT_USERNAME: 'lintel'};

    expect(() => createOptionalAdapters(example, environment, logger)).toThrow(
      'MQTT_PASSWORD',
    );
  });
});

describe('removing a door', () => {
  it('keeps its events', async () => {
    const installation = createInstallation(example);
    const {accessControl} = createEquipmentSimulator({
      ...installation,
      doors: installation.doors.slice(0, 1),
    }).adapters;
    const server = await startTestServer({
      installation,
      adapters: {accessControl},
    });
    await server.context.events.ingest([
      {type: 'AccessDenied', time: new Date(), sourceId: 'server-room'},
    ]);

    await server.restart(() => installation.doors.pop());

    const operator = await connectConsole(server);
    expect(await operator.getDoor('server-room')).toBeUndefined();
    expect(await operator.listEvents('AccessDenied')).toMatchObject([
      {message: 'Server room'},
    ]);
  });
});
