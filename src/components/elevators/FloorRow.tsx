import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Floor} from '../../domain/elevators';
import {useIsNarrowWindow} from '../../hooks/useLayout';
import {getRestrictionWarning} from '../../i18n/lockdownText';
import {useTargetCommand} from '../../queries/commands';
import {useAreCabsCurrent} from '../../queries/equipment';
import {getToneTextColor, getToneTint, radii, sizes} from '../../theme';
import {joinDetails} from '../../utils/text';
import {CommandRow} from '../commands';
import {AppText} from '../common';
import {Icon} from '../icons';

const APPEARANCE_BY_STATE = {
  secured: {icon: 'lock', tone: 'secure'},
  free: {icon: 'unlock', tone: 'open'},
  schedule: {icon: 'schedule', tone: 'neutral'},
  offline: {icon: 'wifiOff', tone: 'neutral'},
} as const;

type Props = {
  floor: Floor;
  /** For a list that mixes the floors of several cabs. */
  cabName?: string;
  onPress?: (floor: Floor) => void;
};

export const FloorRow = memo(({floor, cabName, onPress}: Props) => {
  const {t} = useTranslation();
  const command = useTargetCommand('floor', floor.id);
  const isNarrow = useIsNarrowWindow();
  const state = floor.isOffline ? 'offline' : floor.state;
  const {icon, tone: stateTone} = APPEARANCE_BY_STATE[state];
  const isFreeBySchedule = state === 'schedule' && floor.isFree;
  const liveTone = isFreeBySchedule ? 'open' : stateTone;
  const tone = useAreCabsCurrent() ? liveTone : 'neutral';
  const color = getToneTextColor(tone);

  return (
    <CommandRow
      command={command}
      targetState={{targetId: floor.id, state: `${state} ${liveTone}`, tone}}
      title={floor.name}
      subtitle={joinDetails(
        cabName,
        t(`elevators.states.${state}`),
        floor.isOffline && floor.controllerName,
        state === 'schedule' &&
          t(isFreeBySchedule ? 'elevators.freeNow' : 'elevators.cardNeeded'),
      )}
      note={
        joinDetails(
          floor.isOffline &&
            floor.reportedMode === 'open' &&
            t('elevators.leftFree'),
          floor.fault && t(`commands.faults.${floor.fault}.title`),
          getRestrictionWarning(t, floor),
          floor.isOverridden && t('commands.overridden'),
        ) || undefined
      }
      leading={
        <View style={[styles.label, {backgroundColor: getToneTint(tone)}]}>
          <AppText
            variant="bodyStrong"
            color={color}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {floor.label}
          </AppText>
        </View>
      }
      trailing={!isNarrow && <Icon name={icon} color={color} />}
      onPress={onPress && (() => onPress(floor))}
    />
  );
});

const styles = StyleSheet.create({
  label: {
    minWidth: sizes.rowIcon,
    maxWidth: sizes.rowIcon * 2,
    height: sizes.rowIcon,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.pill,
  },
});
