import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  countResults,
  getTargetCommand,
  type Command,
  type CommandResult,
} from '../../domain/commands';
import type {Door} from '../../domain/doors';
import {getConfirmedCountText} from '../../i18n/commandText';
import {spacing} from '../../theme';
import {joinDetails} from '../../utils/text';
import {ACTION_ICONS, CommandRow, StateBadge} from '../commands';
import {GroupedList, StatusPanel} from '../common';
import {DoorStatePill} from './DoorRow';

const APPEARANCE_BY_STATUS = {
  rejected: {icon: 'denied', tone: 'critical'},
  reverted: {icon: 'doorOpen', tone: 'critical'},
  unconfirmed: {icon: 'warning', tone: 'warning'},
  pending: {icon: 'clock', tone: 'primary'},
  confirmed: {icon: 'check', tone: 'secure'},
} as const;

const SECTION_STATUSES: CommandResult['status'][] = [
  'reverted',
  'rejected',
  'unconfirmed',
  'pending',
  'confirmed',
];

type Props = {
  command: Command;
  doors: Door[];
  onPressDoor: (doorId: string) => void;
};

/** Each door's result of one command, failures first. */
export function DoorResultList({command, doors, onPressDoor}: Props) {
  const {t} = useTranslation();
  const sections = SECTION_STATUSES.map(status => ({
    key: status,
    title: t(`doors.results.${status}`),
    items: doors
      .filter(door => command.resultsByTargetId.get(door.id)?.status === status)
      .map(door => ({id: door.id, door, status})),
  }));

  return (
    <GroupedList
      sections={sections}
      ListHeaderComponent={
        <View style={styles.header}>
          <StatusPanel
            badge={ACTION_ICONS[command.action]}
            tone={getOverallTone(command)}
            title={getConfirmedCountText(t, command)}
            details={joinDetails(
              command.durationMinutes === undefined
                ? t(`commands.actions.${command.action}.label`)
                : t('commands.duration.confirm', {
                    count: command.durationMinutes,
                  }),
              t('doors.doorCount', {count: command.targetIds.length}),
            )}
          />
        </View>
      }
      renderRow={({door, status}) => (
        <CommandRow
          command={getTargetCommand(command, door.id)}
          title={door.name}
          subtitle={t(`commands.actions.${command.action}.confirmed`)}
          leading={<StateBadge {...APPEARANCE_BY_STATUS[status]} />}
          trailing={<DoorStatePill door={door} />}
          onPress={() => onPressDoor(door.id)}
        />
      )}
    />
  );
}

function getOverallTone(command: Command) {
  if (countResults(command, 'pending') > 0) {
    return 'primary';
  }
  return countResults(command, 'confirmed') === command.targetIds.length
    ? 'secure'
    : 'warning';
}

const styles = StyleSheet.create({header: {paddingBottom: spacing.md}});
