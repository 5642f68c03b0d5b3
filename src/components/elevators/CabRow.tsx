import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import type {ElevatorCab, Floor} from '../../domain/elevators';
import {useAreCabsCurrent} from '../../queries/equipment';
import type {Tone} from '../../theme';
import {joinDetails} from '../../utils/text';
import {StateBadge} from '../commands';
import {ListRow, StatusPill} from '../common';

type Props = {
  cab: ElevatorCab;
  isHighlighted: boolean;
  onPress: () => void;
};

export function CabRow({cab, isHighlighted, onPress}: Props) {
  const {t} = useTranslation();
  const summary = summarizeFloors(t, cab.floors);
  const tone = useAreCabsCurrent() ? summary.tone : 'neutral';
  const overriddenCount = cab.floors.filter(floor => floor.isOverridden).length;
  const details = joinDetails(
    cab.siteName,
    t('elevators.floorCount', {count: cab.floors.length}),
  );
  return (
    <ListRow
      title={cab.name}
      subtitle={details}
      note={
        overriddenCount > 0
          ? t('elevators.overriddenCount', {count: overriddenCount})
          : undefined
      }
      leading={<StateBadge icon="elevator" tone={tone} />}
      trailing={<StatusPill label={summary.label} tone={tone} />}
      isHighlighted={isHighlighted}
      onPress={onPress}
    />
  );
}

function summarizeFloors(
  t: TFunction,
  floors: Floor[],
): {label: string; tone: Tone} {
  const offlineCount = floors.filter(floor => floor.isOffline).length;
  const freeCount = floors.filter(floor => floor.isFree).length;
  if (offlineCount > 0) {
    return {
      label:
        offlineCount === floors.length
          ? t('elevators.states.offline')
          : t('elevators.offlineCount', {count: offlineCount}),
      tone: 'neutral',
    };
  }
  return freeCount > 0
    ? {label: t('elevators.freeCount', {count: freeCount}), tone: 'open'}
    : {label: t('elevators.states.secured'), tone: 'secure'};
}
