import {Children, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {createGroupDraft, type CommandDraft} from '../../domain/commands';
import {filterDoors} from '../../domain/doors';
import {listOverriddenFloors} from '../../domain/elevators';
import {filterBySite} from '../../domain/sites';
import {formatFloorName} from '../../generated/floorName';
import {useFavoriteDoors} from '../../hooks/useFavoriteDoors';
import {useArea} from '../../navigation/areaContext';
import {useOpenArea} from '../../navigation/useOpenArea';
import {useElevatorCabs} from '../../queries/equipment';
import {useSelectedSite} from '../../queries/sites';
import {useIsOnline} from '../../session/connectionHooks';
import {useIsPermitted} from '../../session/sessionScope';
import {spacing} from '../../theme';
import {joinDetails} from '../../utils/text';
import {Button, RowGroup, Section, TextButton} from '../common';
import {DoorRow, useOpenDoor} from '../doors';
import {FloorRow} from '../elevators';
import {MAX_HOME_ROW_COUNT} from './homeDoors';
import {UnlockButton} from './UnlockButton';
import {useHomeDoors} from './useHomeDoors';

type Props = {onChoose: (draft: CommandDraft) => void};

export function AttentionDoors() {
  const {t} = useTranslation();
  const openArea = useOpenArea();
  const openDoor = useOpenDoor();
  const {doors, attention} = useHomeDoors();

  return (
    <FlaggedSection
      title={t('doors.attention')}
      totalCount={filterDoors(doors, 'attention').length}
      onSeeAll={() => openArea('Doors', {filter: 'attention'})}
    >
      {attention.map(door => (
        <DoorRow key={door.id} door={door} onPress={openDoor} />
      ))}
    </FlaggedSection>
  );
}

export function OverriddenDoors({onChoose}: Props) {
  const {t} = useTranslation();
  const openArea = useOpenArea();
  const openDoor = useOpenDoor();
  const canControl = useIsPermitted('doors.control');
  const {doors, overridden} = useHomeDoors();
  const {favoriteDoorIds} = useFavoriteDoors();
  const targets = filterDoors(doors, 'overridden');
  const draft = createGroupDraft({
    targetType: 'door',
    action: 'returnToSchedule',
    targets,
    targetName: t('doors.doorCount', {count: targets.length}),
  });

  return (
    <FlaggedSection
      title={t('home.overriddenDoors')}
      totalCount={targets.length}
      onSeeAll={() => openArea('Doors', {filter: 'overridden'})}
      footer={canControl && <ReturnButton draft={draft} onChoose={onChoose} />}
    >
      {overridden.map(door => (
        <DoorRow
          key={door.id}
          door={door}
          onPress={openDoor}
          action={
            canControl &&
            favoriteDoorIds.includes(door.id) && (
              <UnlockButton door={door} onChoose={onChoose} />
            )
          }
        />
      ))}
    </FlaggedSection>
  );
}

export function OverriddenFloors({onChoose}: Props) {
  const {t} = useTranslation();
  const openArea = useOpenArea();
  const {openDetail} = useArea();
  const canControl = useIsPermitted('elevators.control');
  const {site} = useSelectedSite();
  const {data: cabs = []} = useElevatorCabs();
  const floors = listOverriddenFloors(filterBySite(cabs, site));
  const draft = createGroupDraft({
    targetType: 'floor',
    action: 'returnToSchedule',
    targets: floors.map(({floor, cabName}) => ({
      id: floor.id,
      name: joinDetails(cabName, formatFloorName(floor)),
    })),
    targetName: t('elevators.floorCount', {count: floors.length}),
  });

  return (
    <FlaggedSection
      title={t('home.overriddenFloors')}
      totalCount={floors.length}
      onSeeAll={() => openArea('Elevators')}
      footer={canControl && <ReturnButton draft={draft} onChoose={onChoose} />}
    >
      {floors.slice(0, MAX_HOME_ROW_COUNT).map(({floor, cabName}) => (
        <FloorRow
          key={floor.id}
          floor={floor}
          cabName={cabName}
          onPress={({cabId}) =>
            openDetail({name: 'CabDetail', params: {cabId}})
          }
        />
      ))}
    </FlaggedSection>
  );
}

type FlaggedSectionProps = PropsWithChildren<{
  title: string;
  /** Includes the items that have no row here. Zero hides the section. */
  totalCount: number;
  onSeeAll: () => void;
  footer?: ReactNode;
}>;

function FlaggedSection({
  title,
  totalCount,
  onSeeAll,
  footer,
  children,
}: FlaggedSectionProps) {
  const {t} = useTranslation();
  return (
    totalCount > 0 && (
      <Section
        title={title}
        action={
          totalCount > Children.count(children) && (
            <TextButton label={t('common.seeAll')} onPress={onSeeAll} />
          )
        }
      >
        <RowGroup>{children}</RowGroup>
        {footer}
      </Section>
    )
  );
}

function ReturnButton({draft, onChoose}: Props & {draft: CommandDraft}) {
  const {t} = useTranslation();
  return (
    <Button
      variant="secondary"
      isCompact
      icon="schedule"
      label={t('home.returnToSchedule', {target: draft.targetName})}
      isDisabled={!useIsOnline()}
      onPress={() => onChoose(draft)}
      style={styles.returnButton}
    />
  );
}

const styles = StyleSheet.create({returnButton: {marginTop: spacing.sm}});
