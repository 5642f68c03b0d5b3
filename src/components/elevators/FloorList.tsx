import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  FLOOR_ACTIONS,
  getSuggestedFloorAction,
  type ElevatorCab,
  type Floor,
  type FloorAction,
} from '../../domain/elevators';
import {useActionAvailability} from '../../queries/commands';
import {useIsOnline} from '../../session/connectionHooks';
import {useIsPermitted} from '../../session/sessionScope';
import {spacing} from '../../theme';
import {FloorHoldersLink} from '../accessHolders';
import {
  CommandFailures,
  CommandSheet,
  ControlNotice,
  FaultBanner,
} from '../commands';
import {Button, GroupedList, Section, SegmentedControl} from '../common';
import {FloorHours} from '../schedules';
import {FloorRow} from './FloorRow';

const STATE_BY_ACTION = {
  setFree: 'free',
  setSecured: 'secured',
  returnToSchedule: 'schedule',
} as const;

/** Without `floor`, the action applies to all floors. */
type FloorChoice = {action: FloorAction; floor?: Floor};

type Props = {cab: ElevatorCab; onRefresh: () => Promise<unknown>};

export function FloorList({cab, onRefresh}: Props) {
  const {t} = useTranslation();
  const [choice, setChoice] = useState<FloorChoice | null>(null);
  const canControl = useIsPermitted('elevators.control');
  const isOnline = useIsOnline();
  const reachableFloors = cab.floors.filter(floor => !floor.isOffline);
  const {isUnlockBlocked, isActionAvailable} =
    useActionAvailability(reachableFloors);
  const floorIds = cab.floors.map(floor => floor.id);
  const faults = [...new Set(cab.floors.flatMap(floor => floor.fault ?? []))];

  const chooseFloor = useCallback(
    (floor: Floor) =>
      setChoice({floor, action: getSuggestedFloorAction(floor)}),
    [],
  );

  const controls = (
    <>
      <CommandFailures targetType="floor" targetIds={floorIds} />
      {cab.floors.some(
        floor => floor.isOffline && floor.fault !== 'notAdopted',
      ) && <ControlNotice reason="controllerOffline" />}
      {isUnlockBlocked && <ControlNotice reason="lockdown" />}
      <Section title={t('elevators.allFloors')}>
        <View style={styles.buttons}>
          {FLOOR_ACTIONS.map(action => {
            const label = t(`elevators.states.${STATE_BY_ACTION[action]}`);
            return (
              <Button
                key={action}
                variant="secondary"
                label={label}
                accessibilityLabel={t('elevators.allFloorsAction', {label})}
                isDisabled={!isActionAvailable(action)}
                onPress={() => setChoice({action})}
                style={styles.button}
              />
            );
          })}
        </View>
      </Section>
    </>
  );

  return (
    <>
      <GroupedList
        sections={[
          {
            key: 'floors',
            title: t('elevators.floorCount', {count: cab.floors.length}),
            items: cab.floors,
          },
        ]}
        renderRow={floor => (
          <FloorRow
            floor={floor}
            onPress={
              canControl && isOnline && !floor.isOffline
                ? chooseFloor
                : undefined
            }
          />
        )}
        onRefresh={onRefresh}
        ListFooterComponent={
          <View style={styles.footer}>
            <FloorHoldersLink floors={cab.floors} />
            <FloorHours floors={cab.floors} />
          </View>
        }
        ListHeaderComponent={
          <View style={styles.header}>
            {faults.map(fault => (
              <FaultBanner key={fault} fault={fault} />
            ))}
            {canControl ? controls : <ControlNotice reason="viewOnly" />}
          </View>
        }
      />
      <CommandSheet
        draft={
          choice && {
            targetType: 'floor',
            targetIds: choice.floor ? [choice.floor.id] : floorIds,
            targetName: choice.floor
              ? t('elevators.floorTarget', {
                  label: choice.floor.label,
                  name: choice.floor.name,
                })
              : t('elevators.allFloorsTarget', {name: cab.name}),
            action: choice.action,
          }
        }
        onClose={() => setChoice(null)}
      >
        {choice?.floor && (
          <SegmentedControl
            label={t('elevators.newState')}
            options={FLOOR_ACTIONS.map(action => ({
              value: action,
              label: t(`elevators.states.${STATE_BY_ACTION[action]}`),
            }))}
            value={choice.action}
            onChange={action => setChoice({...choice, action})}
          />
        )}
      </CommandSheet>
    </>
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.md, paddingBottom: spacing.md},
  footer: {gap: spacing.lg},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  button: {flexGrow: 1, paddingHorizontal: spacing.sm},
});
