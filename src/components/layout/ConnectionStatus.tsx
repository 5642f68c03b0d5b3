import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../i18n/useFormatter';
import {useLastUpdateTime} from '../../queries/cacheAge';
import {useConnectionStatus} from '../../session/connectionHooks';
import {Banner, StatusPill} from '../common';
import {FixedContent} from './Content';

const TONE_BY_STATUS = {
  connecting: 'neutral',
  connected: 'secure',
  offline: 'warning',
} as const;

/** `connectedLabel` replaces "Connected". */
export function ConnectionPill({connectedLabel}: {connectedLabel?: string}) {
  const {t} = useTranslation();
  const status = useConnectionStatus();
  const label =
    status === 'connected' && connectedLabel
      ? connectedLabel
      : t(`connection.${status}`);
  return <StatusPill label={label} tone={TONE_BY_STATUS[status]} />;
}

export function OfflineBanner() {
  const {t} = useTranslation();
  const {formatTimeAndDate} = useFormatter();
  const lastUpdateTime = useLastUpdateTime();

  if (useConnectionStatus() !== 'offline') {
    return null;
  }
  const title =
    lastUpdateTime === undefined
      ? t('connection.offline')
      : t('connection.offlineSince', {
          time: formatTimeAndDate(lastUpdateTime),
        });
  return (
    <FixedContent>
      <Banner tone="warning" icon="cloudOff" title={title} />
    </FixedContent>
  );
}
