import type {TFunction} from 'i18next';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {AccessCheck} from '../../api/accessCheck';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import type {Formatter} from '../../i18n/formatter';
import {useFormatter} from '../../i18n/useFormatter';
import {useOpenLinkedDetail} from '../../navigation/useOpenLinkedDetail';
import type {AccessCheckInput} from '../../queries/accessCheck';
import {useIsPermitted} from '../../session/sessionScope';
import type {Tone} from '../../theme';
import {
  Banner,
  Button,
  QueryPlaceholder,
  Skeleton,
  SkeletonBlock,
  StatusPanel,
} from '../common';
import type {IconName} from '../icons';
import {explainAccess} from './explainAccess';

const PANEL_HEIGHT = 206;

type Props = {
  check: AccessCheck | undefined;
  query: {error: unknown; refetch: () => unknown};
  input: AccessCheckInput;
};

export function AccessResult({
  check,
  query,
  input: {cardId, accessPointId},
}: Props) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const openDetail = useOpenLinkedDetail();
  const canViewCards = useIsPermitted('cards.view');

  if (!cardId || !accessPointId) {
    return (
      <ResultPanel
        icon="searchCheck"
        tone="primary"
        {...t('accessCheck.prompt', {returnObjects: true})}
      />
    );
  }
  if (!check) {
    return (
      <View>
        <QueryPlaceholder
          query={query}
          skeleton={
            <Skeleton>
              <SkeletonBlock height={PANEL_HEIGHT} />
            </Skeleton>
          }
        />
      </View>
    );
  }
  return (
    <>
      <ResultPanel {...describeResult(t, formatter, check)}>
        {!check.isGranted && canViewCards && (
          <Button
            label={t('accessCheck.viewCard')}
            icon="card"
            variant="secondary"
            isCompact
            onPress={() => openDetail({name: 'CardProfile', params: {cardId}})}
          />
        )}
      </ResultPanel>
      {!check.isSynced && (
        <Banner
          tone="warning"
          icon="clock"
          {...t('accessCheck.notSynced', {returnObjects: true})}
        />
      )}
    </>
  );
}

function describeResult(
  t: TFunction,
  formatter: Formatter,
  check: AccessCheck,
): PanelProps {
  const {isGranted, unlockCause, doorName} = check;
  const message = explainAccess(t, formatter, check);
  if (isGranted) {
    return {
      icon: 'checkCircle',
      tone: 'secure',
      title: t('accessCheck.granted'),
      message,
    };
  }
  return unlockCause
    ? {
        icon: 'unlock',
        tone: 'open',
        title: t('accessCheck.unlocked.title'),
        message: t(`accessCheck.unlocked.${unlockCause}`, {
          doorName,
          reason: message,
        }),
      }
    : {
        icon: 'denied',
        tone: 'critical',
        title: t('accessCheck.denied'),
        message,
      };
}

type PanelProps = PropsWithChildren<{
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}>;

function ResultPanel({icon, tone, title, message, children}: PanelProps) {
  useAnnouncement(`${title}. ${message}`);
  return (
    <StatusPanel badge={icon} tone={tone} title={title} details={message}>
      {children}
    </StatusPanel>
  );
}
