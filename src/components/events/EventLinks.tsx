import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {SecurityEvent, SourceType} from '../../api/events';
import {useOpenLinkedDetail} from '../../navigation/useOpenLinkedDetail';
import {useDoor} from '../../queries/equipment';
import {useDoorFloorPlan} from '../../queries/floorPlans';
import {useIsOnline} from '../../session/connectionHooks';
import {useIsPermitted} from '../../session/sessionScope';
import {RowGroup, Section} from '../common';
import {DoorStatePill} from '../doors';
import {ShowOnPlanRow} from '../floorPlans/ShowOnPlanRow';
import type {IconName} from '../icons';
import {LinkRow} from './LinkRow';

const ICON_BY_SOURCE_TYPE: Record<SourceType, IconName> = {
  door: 'door',
  card: 'card',
  panel: 'panel',
  floor: 'elevator',
  partition: 'shield',
  site: 'building',
};

/** The source, card and operator of an event. Each opens its screen where the operator may view it. */
export function EventLinks({event}: {event: SecurityEvent}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const openDetail = useOpenLinkedDetail();
  const canViewDoors = useIsPermitted('doors.view');
  const canViewCards = useIsPermitted('cards.lookup');
  const canEnroll = useIsPermitted('cards.edit');
  const {sourceType, sourceId, message, cardId, cardNumber, operatorName} =
    event;
  const isOnline = useIsOnline();
  const door = useDoor(sourceId).data;
  const floorPlan = useDoorFloorPlan(sourceId).data;
  const liveDoor = isOnline && sourceType === 'door' && door;

  return (
    <Section title={t('events.detail.details')}>
      <RowGroup>
        {event.type === 'AccessDenied' && cardId !== null && (
          <LinkRow
            icon="searchCheck"
            {...t('events.detail.accessCheck', {returnObjects: true})}
            onPress={() =>
              navigate('AccessCheck', {
                cardId,
                cardNumber: cardNumber ?? undefined,
                accessPointId: sourceId,
                time: event.time,
              })
            }
          />
        )}
        <LinkRow
          icon={ICON_BY_SOURCE_TYPE[sourceType]}
          title={message}
          subtitle={
            liveDoor
              ? t('events.detail.doorNow')
              : t(`events.detail.sourceTypes.${sourceType}`)
          }
          trailing={liveDoor && <DoorStatePill door={liveDoor} />}
          onPress={
            sourceType === 'door' && canViewDoors
              ? () => navigate('DoorDetail', {doorId: sourceId})
              : () => navigate('EventHistory', {title: message, sourceId})
          }
        />
        {floorPlan && sourceType === 'door' && (
          <ShowOnPlanRow floorPlan={floorPlan} doorId={sourceId} />
        )}
        {cardNumber !== null && (
          <LinkRow
            icon="card"
            title={event.cardholderName ?? t('events.detail.unknownCard')}
            subtitle={t('events.cardNumber', {cardNumber})}
            onPress={
              cardId !== null && canViewCards
                ? () => openDetail({name: 'CardProfile', params: {cardId}})
                : undefined
            }
          />
        )}
        {cardNumber !== null && cardId === null && canEnroll && (
          <LinkRow
            icon="add"
            {...t('cardProfile.enroll', {returnObjects: true})}
            onPress={() =>
              openDetail({name: 'CardEditor', params: {number: cardNumber}})
            }
          />
        )}
        {operatorName !== null && (
          <LinkRow
            icon="user"
            title={operatorName}
            subtitle={t('events.detail.operator')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
