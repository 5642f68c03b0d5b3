import {useTranslation} from 'react-i18next';
import {willUnlockAfterLockdown} from '../../domain/lockdowns';
import {formatNameList} from '../../i18n/nameList';
import {useDoors, useElevatorCabs} from '../../queries/equipment';
import {useLockdownTargets} from '../../queries/lockdowns';
import {Banner} from '../common';

const MAX_LISTED_NAME_COUNT = 12;

/** Names the doors and floors that open when the site's lockdown ends. It says nothing of a list that the operator cannot view. */
export function UnlockPreview({siteId}: {siteId: string}) {
  const {t} = useTranslation();
  const targets = useLockdownTargets(siteId).filter(willUnlockAfterLockdown);
  const hasDoorList = useDoors().data !== undefined;
  const hasCabList = useElevatorCabs().data !== undefined;

  if (targets.length === 0) {
    return (
      hasDoorList &&
      hasCabList && (
        <Banner tone="secure" icon="lock" title={t('lockdown.end.noUnlock')} />
      )
    );
  }
  return (['door', 'floor'] as const).map(type => {
    const names = targets
      .filter(target => target.type === type)
      .map(target =>
        target.type === 'door'
          ? target.door.name
          : `${target.floor.name} (${target.cabName})`,
      );
    return (
      names.length > 0 && (
        <Banner
          key={type}
          tone="open"
          icon={type === 'door' ? 'unlock' : 'elevator'}
          title={t(`lockdown.end.${type}Unlock`, {count: names.length})}
          message={formatNameList(t, names, MAX_LISTED_NAME_COUNT)}
        />
      )
    );
  });
}
