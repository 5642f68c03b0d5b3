import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {SecurityEvent} from '../../api/events';
import {isAlarm} from '../../domain/event';
import {getSurroundingDays, isAccessPointType} from './investigation';
import {
  useIsPermitted,
  useSession,
  useSessionScope,
} from '../../session/sessionScope';
import {RowGroup, Section} from '../common';
import {LinkRow} from './LinkRow';

/** Opens the other records of the time of `anchor`. */
export function InvestigationLinks({anchor}: {anchor: SecurityEvent}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {timeZone} = useSession();
  const {getServerTime} = useSessionScope();
  const canViewAudit = useIsPermitted('audit.view');
  const canRequestReports = useIsPermitted('reports.request');
  const {cardId, cardholderName, sourceType, sourceId} = anchor;
  const isAtAccessPoint = isAccessPointType(sourceType);
  const range = getSurroundingDays(anchor, {timeZone, now: getServerTime()});

  return (
    <Section title={t('events.investigation.title')}>
      <RowGroup>
        {cardId !== null && cardholderName !== null && (
          <LinkRow
            icon="history"
            {...t('events.investigation.card', {returnObjects: true})}
            onPress={() =>
              navigate('EventHistory', {title: cardholderName, cardId, anchor})
            }
          />
        )}
        <LinkRow
          icon="building"
          {...t('events.investigation.site', {returnObjects: true})}
          onPress={() => navigate('EventHistory', {anchor})}
        />
        {canViewAudit && (
          <LinkRow
            icon="audit"
            {...t('events.investigation.audit', {returnObjects: true})}
            onPress={() => navigate('AuditHistory', {range})}
          />
        )}
        {canRequestReports && (isAtAccessPoint || isAlarm(anchor)) && (
          <LinkRow
            icon="file"
            title={t('events.investigation.report')}
            subtitle={t(
              isAtAccessPoint
                ? 'events.investigation.sourceReport'
                : 'events.investigation.alarmReport',
            )}
            onPress={() =>
              navigate(
                'ReportRequest',
                isAtAccessPoint
                  ? {accessPointId: sourceId, range}
                  : {type: 'alarmHistory', range},
              )
            }
          />
        )}
      </RowGroup>
    </Section>
  );
}
