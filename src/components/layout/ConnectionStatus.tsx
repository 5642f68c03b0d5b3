import {useTranslation} from 'react-i18next';
import {useIsLargeText, useIsShortWindow} from '../../hooks/useLayout';
import {useFormatter} from '../../i18n/useFormatter';
import {useLastUpdateTime} from '../../queries/cacheAge';
import {useConnectionStatus} from '../../session/connectionHooks';
import {useSession} from '../../session/sessionScope';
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

/** Shows why the server takes no changes, if it does not. */
export function ServerStatusBanner() {
  const status = useConnectionStatus();
  // A server or a stored session of release 1.0 has no `isDatabaseWritable`.
  const {isDatabaseWritable = true} = useSession();
  if (status === 'offline') {
    return <OfflineBanner />;
  }
  return status === 'connected' && !isDatabaseWritable && <DatabaseBanner />;
}

function OfflineBanner() {
  const {t} = useTranslation();
  const {formatTimeAndDate} = useFormatter();
  const lastUpdateTime = useLastUpdateTime();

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

function DatabaseBanner() {
  const {t} = useTranslation();
  const isShortWindow = useIsShortWindow();
  const isLargeText = useIsLargeText();
  // The banner does not scroll, so its message would cover the screen's content.
  const isCompact = isShortWindow || isLargeText;
  return (
    <FixedContent>
      <Banner
        tone="critical"
        title={t('connection.notWritable.title')}
        message={isCompact ? undefined : t('connection.notWritable.message')}
      />
    </FixedContent>
  );
}
