import type {TFunction} from 'i18next';

/** "Lobby, Cafeteria and 3 more" for a `maxNameCount` of 2. */
export function formatNameList(
  t: TFunction,
  names: string[],
  maxNameCount: number,
): string {
  const listedNames = names.slice(0, maxNameCount).join(', ');
  return names.length > maxNameCount
    ? t('common.namesAndMore', {
        names: listedNames,
        count: names.length - maxNameCount,
      })
    : listedNames;
}
