import {useTranslation} from 'react-i18next';
import {useAccessLevels} from '../../queries/accessLevels';

/** Returns a function that names a level by its id. */
export function useLevelNames(): (levelId: string) => string {
  const {t} = useTranslation();
  const {data: levels, isPending} = useAccessLevels();
  return levelId =>
    levels?.find(level => level.id === levelId)?.name ??
    t(isPending ? 'common.loading' : 'cards.levels.unknown');
}
