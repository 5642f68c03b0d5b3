import {useTranslation} from 'react-i18next';
import {getStateKey, type CommandTarget} from '../../domain/commandTargets';
import {formatNameList} from '../../i18n/nameList';
import {Banner} from '../common';

const MAX_LISTED_TARGET_COUNT = 3;

/** Names the targets that changed behind an open confirmation, with their new states. */
export function TargetChangeNotice({targets}: {targets: CommandTarget[]}) {
  const {t} = useTranslation();
  const descriptions = targets.map(target =>
    t('commands.changed.target', {
      name: target.name,
      state: t(getStateKey(target)),
    }),
  );
  const hasAlarm = targets.some(
    ({state}) => state === 'alarm' || state === 'forced',
  );
  return (
    targets.length > 0 && (
      <Banner
        tone={hasAlarm ? 'critical' : 'warning'}
        title={t('commands.changed.title')}
        message={formatNameList(t, descriptions, MAX_LISTED_TARGET_COUNT)}
      />
    )
  );
}
