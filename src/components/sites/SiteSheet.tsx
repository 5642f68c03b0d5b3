import {useTranslation} from 'react-i18next';
import {useSelectedSite} from '../../queries/sites';
import {OptionSheet} from '../common';

type Props = {isVisible: boolean; onClose: () => void};

export function SiteSheet(sheetProps: Props) {
  const {t} = useTranslation();
  const {site, sites, selectSite} = useSelectedSite();
  return (
    <OptionSheet
      {...sheetProps}
      title={t('home.siteSelector.title')}
      message={t('home.siteSelector.message')}
      options={[
        {value: null, title: t('home.siteSelector.allSites')},
        ...sites.map(({id, name}) => ({value: id, title: name})),
      ]}
      value={site?.id ?? null}
      onChange={selectSite}
    />
  );
}
