import {useTranslation} from 'react-i18next';
import {Banner} from '../common';

const ICON_BY_REASON = {
  viewOnly: 'eye',
  offline: 'cloudOff',
  controllerOffline: 'wifiOff',
  lockdown: 'shieldAlert',
} as const;

/** Explains why commands are hidden or disabled. */
export function ControlNotice({reason}: {reason: keyof typeof ICON_BY_REASON}) {
  const {t} = useTranslation();
  return (
    <Banner
      tone={reason === 'offline' ? 'warning' : 'neutral'}
      icon={ICON_BY_REASON[reason]}
      {...t(`commands.notices.${reason}`, {returnObjects: true})}
    />
  );
}
