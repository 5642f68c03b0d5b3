import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelectedSite} from '../../queries/sites';
import {ChipRow, FilterChip} from '../common';
import {SiteSheet} from './SiteSheet';

/** The site selector of a list. Absent for an operator with one site. */
export function SiteChip() {
  const {t} = useTranslation();
  const {site, sites} = useSelectedSite();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    sites.length > 1 && (
      <>
        <FilterChip
          label={t('home.siteSelector.title')}
          valueText={site?.name}
          onPress={() => setIsSheetVisible(true)}
        />
        <SiteSheet
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      </>
    )
  );
}

/** The chip row of a list whose only filter is the site. */
export function SiteChipRow() {
  return (
    useSelectedSite().sites.length > 1 && (
      <ChipRow>
        <SiteChip />
      </ChipRow>
    )
  );
}
