import {useTranslation} from 'react-i18next';
import {formatNameList} from '../../i18n/nameList';
import {useSelectedSite} from '../../queries/sites';
import {Banner} from '../common';
import {useHomeDoors} from './useHomeDoors';

const MAX_NAMED_SITE_COUNT = 3;

/** Keeps the site selector from hiding a door that needs attention, also after its alarm was acknowledged. It selects all sites. */
export function OtherSitesBanner() {
  const {t} = useTranslation();
  const {selectSite} = useSelectedSite();
  const doors = useHomeDoors().otherSiteAttentionDoors;
  return (
    doors.length > 0 && (
      <Banner
        tone={
          doors.some(door => door.state === 'forced') ? 'critical' : 'warning'
        }
        icon="building"
        title={t('home.otherSiteDoors', {count: doors.length})}
        message={formatNameList(
          t,
          [...new Set(doors.map(door => door.siteName))],
          MAX_NAMED_SITE_COUNT,
        )}
        onPress={() => selectSite(null)}
      />
    )
  );
}
