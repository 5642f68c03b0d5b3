import {useNavigation, useRoute} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {HoldersRow} from '../../components/accessHolders';
import {MuteSheet} from '../../components/alarms';
import {IconBadge, ListRow, RowGroup} from '../../components/common';
import {ShowOnPlanRow} from '../../components/floorPlans';
import type {MuteTarget} from '../../domain/alarmMutes';
import type {Door} from '../../domain/doors';
import {useDoorFloorPlan} from '../../queries/floorPlans';
import {useIsOnline} from '../../session/connectionHooks';
import {useIsPermitted} from '../../session/sessionScope';

/** The alarms that planned work at a door causes. */
const DOOR_MUTE_TYPES: MuteTarget['types'] = ['DoorHeldOpen', 'DoorForced'];

/** A door's other screens and its mute, as one group. Takes no room when the operator may use none. */
export function DoorLinks({door}: {door: Door}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const floorPlan = useDoorFloorPlan(door.id).data;
  const canViewEvents = useIsPermitted('events.view');
  const canViewCards = useIsPermitted('cards.view');
  const canMute = useIsPermitted('events.acknowledge');

  return (
    (floorPlan || canViewEvents || canViewCards || canMute) && (
      <RowGroup>
        {floorPlan && <ShowOnPlanRow floorPlan={floorPlan} doorId={door.id} />}
        {canViewEvents && (
          <ListRow
            title={t('swipes.gate.title')}
            subtitle={t('swipes.gate.description')}
            leading={<IconBadge icon="faceScan" />}
            hasChevron
            onPress={() => navigate('Gate', {doorId: door.id})}
          />
        )}
        {canViewCards && (
          <HoldersRow
            onPress={() => navigate('AccessHolders', {accessPointId: door.id})}
          />
        )}
        {canMute && <MuteRow door={door} />}
      </RowGroup>
    )
  );
}

function MuteRow({door}: {door: Door}) {
  const {t} = useTranslation();
  const routeKey = useRoute().key;
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  const target = {
    sourceId: door.id,
    sourceName: door.name,
    types: DOOR_MUTE_TYPES,
  };
  return (
    <>
      <ListRow
        title={t('alarms.mute.door')}
        leading={<IconBadge icon="bellOff" tone="neutral" />}
        isDisabled={!isOnline}
        onPress={() => setIsOpen(true)}
      />
      <MuteSheet
        draftKey={`mute:${routeKey}`}
        target={isOpen ? target : null}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
