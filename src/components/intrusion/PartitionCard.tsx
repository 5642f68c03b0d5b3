import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  isArming,
  listPartitionActions,
  type Partition,
  type PartitionAction,
} from './partitions';
import {useFormatter} from '../../i18n/useFormatter';
import {useTargetCommand} from '../../queries/commands';
import {useArePartitionsCurrent} from '../../queries/equipment';
import {useIsOnline} from '../../session/connectionHooks';
import {useIsPermitted} from '../../session/sessionScope';
import {colors, sizes, spacing} from '../../theme';
import {joinDetails} from '../../utils/text';
import {CommandFailures, StateBadge, StateHighlight} from '../commands';
import {
  AppText,
  Button,
  IconButton,
  ListRow,
  Panel,
  StatusPill,
} from '../common';

const APPEARANCE_BY_STATE = {
  armed: {icon: 'shieldCheck', tone: 'secure'},
  disarmed: {icon: 'shieldOff', tone: 'open'},
  alarm: {icon: 'alarm', tone: 'critical'},
  trouble: {icon: 'warning', tone: 'warning'},
} as const;

type Props = {
  partition: Partition;
  onChoose: (action: PartitionAction) => void;
};

export function PartitionCard({partition, onChoose}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatTimeAndDate} = useFormatter();
  const command = useTargetCommand('partition', partition.id);
  const isOnline = useIsOnline();
  const canControl = useIsPermitted('intrusion.control');
  const cameraId = useIsPermitted('video.view') ? partition.cameraId : null;
  const canViewEvents = useIsPermitted('events.view');
  const {name, state} = partition;
  const {icon, tone: liveTone} = APPEARANCE_BY_STATE[state];
  const tone = useArePartitionsCurrent() ? liveTone : 'neutral';
  const actions = canControl ? listPartitionActions(partition, command) : [];

  return (
    <Panel tone={state === 'alarm' ? tone : undefined} style={styles.card}>
      <View style={styles.header}>
        <ListRow
          title={name}
          subtitle={joinDetails(
            partition.siteName,
            t('intrusion.since', {
              time: formatTimeAndDate(partition.updatedAt),
            }),
          )}
          leading={<StateBadge icon={icon} tone={tone} />}
          trailing={
            <StatusPill label={t(`intrusion.states.${state}`)} tone={tone} />
          }
        />
      </View>
      {state === 'trouble' && (
        <AppText variant="secondary" color={colors.foregroundSecondary}>
          {t('intrusion.troubleHint')}
        </AppText>
      )}
      {state === 'disarmed' && isArming(command) && (
        <AppText variant="secondary" color={colors.foregroundSecondary}>
          {t('intrusion.exitDelayHint')}
        </AppText>
      )}
      <CommandFailures targetType="partition" targetIds={[partition.id]} />
      {(canControl || canViewEvents || cameraId !== null) && (
        <View style={styles.row}>
          {actions.map(action => {
            const isBusy =
              command?.status === 'pending' && command.action === action;
            const label = t(
              `commands.actions.${action}.${isBusy ? 'pending' : 'label'}`,
            );
            return (
              <Button
                key={action}
                variant="secondary"
                label={label}
                accessibilityLabel={`${label} ${name}`}
                isBusy={isBusy}
                isDisabled={!isOnline || state === 'trouble'}
                onPress={() => onChoose(action)}
                style={styles.button}
              />
            );
          })}
          {cameraId !== null && (
            <IconButton
              icon="video"
              label={t('intrusion.liveView', {name})}
              onPress={() => navigation.navigate('VideoPlayer', {cameraId})}
            />
          )}
          {/* Arm and Disarm together fill the row of a small phone. */}
          {canViewEvents && actions.length < 2 && (
            <IconButton
              icon="history"
              label={t('intrusion.history', {name})}
              onPress={() =>
                navigation.navigate('EventHistory', {
                  title: name,
                  sourceId: partition.id,
                })
              }
            />
          )}
        </View>
      )}
      <StateHighlight targetId={partition.id} state={state} tone={tone} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1},
  // Cancels the row's own padding.
  header: {marginHorizontal: -14, marginVertical: -10},
  row: {
    marginTop: 'auto',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  button: {flexGrow: 1, minHeight: sizes.touchTarget},
});
