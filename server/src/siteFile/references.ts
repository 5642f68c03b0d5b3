import {z} from 'zod';
import {DRIVERS_BY_NAME} from '../adapters/drivers.js';
import type {SiteFile, SiteFileIssue} from './schema.js';
import {getVariablePrefix} from './webhooks.js';

type Entry<Item> = {path: PropertyKey[]; item: Item};

const REFERENCE_FIELDS = [
  'siteId',
  'controllerId',
  'unlockScheduleId',
  'workingHoursScheduleId',
  'cameraId',
] as const;

type ReferenceField = (typeof REFERENCE_FIELDS)[number];
type Item = {id: string} & Partial<Record<ReferenceField, string>>;

/** Finds what the schema cannot: duplicate values, references to undefined ids, and wirings beyond their driver's limits. */
export function findReferenceIssues(siteFile: SiteFile): SiteFileIssue[] {
  const cameras = siteFile.video?.cameras ?? [];
  const controllers = listEntries(
    ['controllers'],
    siteFile.controllers.map(({id, driver, connection}) => ({
      id,
      driver,
      serialNumber: connection.serialNumber,
    })),
  );
  const partitions = listEntries(
    ['intrusion', 'partitions'],
    siteFile.intrusion?.partitions ?? [],
  );
  const accessPoints: Entry<Item & {relayNumber: number}>[] = [
    ...listEntries(['doors'], siteFile.doors),
    ...siteFile.elevatorCabs.flatMap((cab, cabIndex) =>
      listEntries(['elevatorCabs', cabIndex, 'floors'], cab.floors),
    ),
  ];
  const entries: Entry<Item>[] = [
    ...listEntries(['sites'], siteFile.sites),
    ...listEntries(['schedules'], siteFile.schedules),
    ...listEntries(['elevatorCabs'], siteFile.elevatorCabs),
    ...listEntries(['video', 'cameras'], cameras),
    ...controllers,
    ...accessPoints,
    ...partitions,
  ];

  return [
    ...findDuplicates(entries, 'id'),
    ...findDuplicates(controllers, 'serialNumber', item => item.driver),
    ...findDuplicates(accessPoints, 'relayNumber', item => item.controllerId),
    ...findDuplicates(partitions, 'stateTopic'),
    ...findDuplicates(partitions, 'commandTopic'),
    // Two ids that differ only in case or separator would share their variables.
    ...findDuplicates(
      listEntries(
        ['webhooks'],
        siteFile.webhooks.map(({id}) => ({id: getVariablePrefix(id)})),
      ),
      'id',
    ),
    ...findUnknownReferences(entries, {
      siteId: siteFile.sites,
      controllerId: siteFile.controllers,
      unlockScheduleId: siteFile.schedules,
      workingHoursScheduleId: siteFile.schedules,
      cameraId: cameras,
    }),
    ...findWiringIssues(accessPoints, siteFile.controllers),
  ];
}

function listEntries<Value>(
  path: PropertyKey[],
  items: Value[],
): Entry<Value>[] {
  return items.map((item, index) => ({path: [...path, index], item}));
}

function findDuplicates<Value>(
  entries: Entry<Value>[],
  field: keyof Value,
  getScope?: (item: Value) => string | undefined,
): SiteFileIssue[] {
  const firstPathsByKey = new Map<string, PropertyKey[]>();
  return entries.flatMap(({path, item}) => {
    const key = JSON.stringify([getScope?.(item), item[field]]);
    const firstPath = firstPathsByKey.get(key);
    if (!firstPath) {
      firstPathsByKey.set(key, path);
      return [];
    }
    return {
      path: [...path, field],
      message: `Already used by ${z.core.toDotPath(firstPath)}`,
      input: item[field],
    };
  });
}

function findUnknownReferences(
  entries: Entry<Item>[],
  targetsByField: Record<ReferenceField, {id: string}[]>,
): SiteFileIssue[] {
  return REFERENCE_FIELDS.flatMap(field => {
    const targetIds = new Set(targetsByField[field].map(({id}) => id));
    return entries.flatMap(({path, item}) => {
      const input = item[field];
      return input === undefined || targetIds.has(input)
        ? []
        : {path: [...path, field], message: 'No such id is defined', input};
    });
  });
}

function findWiringIssues(
  accessPoints: Entry<Item>[],
  controllers: SiteFile['controllers'],
): SiteFileIssue[] {
  return accessPoints.flatMap(({path, item}) => {
    const controller = controllers.find(({id}) => id === item.controllerId);
    const result =
      controller &&
      DRIVERS_BY_NAME[controller.driver].wiringLimitsSchema.safeParse(item, {
        reportInput: true,
      });
    return (result?.error?.issues ?? []).map(issue => ({
      ...issue,
      path: [...path, ...issue.path],
    }));
  });
}
