import {useTranslation} from 'react-i18next';
import {formatNameList} from '../../i18n/nameList';
import {useOpenArea} from '../../navigation/useOpenArea';
import {useAlertRules} from '../../queries/alertRules';
import {useIsPermitted} from '../../session/sessionScope';
import {Banner} from '../common';

const MAX_NAME_COUNT = 3;

/** Home's warning that alarms may reach nobody. */
export function FailingAlertRules() {
  const {t} = useTranslation();
  const openArea = useOpenArea();
  const canEdit = useIsPermitted('alerts.edit');
  const rules = useAlertRules().data ?? [];
  const names = rules
    .filter(({problems}) => problems.length > 0)
    .map(({name}) => name);
  return (
    canEdit &&
    names.length > 0 && (
      <Banner
        tone="warning"
        icon="bellOff"
        title={t('alertRules.failing.home', {count: names.length})}
        message={t('alertRules.failing.homeHint', {
          names: formatNameList(t, names, MAX_NAME_COUNT),
        })}
        onPress={() => openArea('AlertRules')}
      />
    )
  );
}
