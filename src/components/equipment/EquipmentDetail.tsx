import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {EquipmentItem} from '../../api/equipmentStatus';
import {useFormatter} from '../../i18n/useFormatter';
import {useIsEquipmentCurrent} from '../../queries/equipmentStatus';
import {useIsPermitted} from '../../session/sessionScope';
import {joinDetails} from '../../utils/text';
import {Banner, Button, RowGroup, Section, StatusPanel} from '../common';
import {RecentEvents} from '../events';
import {ControllerSection} from './ControllerSection';
import {describeSince, ICON_BY_TYPE, TONE_BY_STATE} from './presentation';
import {ServedItemRow} from './ServedItemRow';

export function EquipmentDetail({item}: {item: EquipmentItem}) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const isCurrent = useIsEquipmentCurrent();
  const canViewVideo = useIsPermitted('video.view');
  const {id, type, name, state, controller, servedItems} = item;
  const tone = isCurrent ? TONE_BY_STATE[state] : 'neutral';
  const adviceName = getAdviceName(item);
  return (
    <>
      <StatusPanel
        badge={ICON_BY_TYPE[type]}
        tone={tone}
        title={t(`equipment.states.${state}`)}
        details={joinDetails(
          t(`equipment.types.${type}`),
          isCurrent
            ? describeSince(t, formatter, item)
            : t('doors.lastKnownState'),
        )}
      />
      {adviceName && (
        <Banner
          tone="neutral"
          {...t(`equipment.causes.${adviceName}`, {returnObjects: true})}
        />
      )}
      {type === 'camera' && canViewVideo && (
        <Button
          variant="secondary"
          icon="video"
          label={t('video.watchLive')}
          onPress={() => navigation.navigate('VideoPlayer', {cameraId: id})}
        />
      )}
      {controller && <ControllerSection controller={controller} />}
      {servedItems.length > 0 && (
        <Section
          title={joinDetails(t('equipment.serves'), String(servedItems.length))}
        >
          <RowGroup>
            {servedItems.map(servedItem => (
              <ServedItemRow key={servedItem.id} servedItem={servedItem} />
            ))}
          </RowGroup>
        </Section>
      )}
      {controller && name && <RecentEvents title={name} sourceId={id} />}
    </>
  );
}

function getAdviceName({type, state, cause}: EquipmentItem) {
  const hasOfflineAdvice =
    type === 'controller' || type === 'panel' || type === 'recorder';
  return state === 'offline' && hasOfflineAdvice
    ? (`${type}Offline` as const)
    : cause;
}
