import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {AlarmGroup} from '../../api/alarms';
import {useFormatter} from '../../i18n/useFormatter';
import type {DetailRoute} from '../../navigation/areaContext';
import {useSites} from '../../queries/sites';
import {colors, getToneTint} from '../../theme';
import {joinDetails} from '../../utils/text';
import {AppText, IconBadge, ListRow, StatusPill} from '../common';
import {PriorityBar} from '../events/AlarmRowParts';
import {
  getEventActor,
  getEventIcon,
  getEventTitle,
  getPriorityLabel,
  getPriorityTone,
} from '../events/eventPresentation';
import {AlarmGroupActions, type GroupHandlers} from './AlarmGroupActions';
import {describeTimeSpan, formatAlarmTime} from './alarmText';

type Props = GroupHandlers & {
  group: AlarmGroup;
  /** On the source's own screen. */
  isSourceOmitted?: boolean;
  isHighlighted?: boolean;
};

export const AlarmGroupRow = memo(
  ({group, isSourceOmitted, isHighlighted, ...handlers}: Props) => {
    const {t} = useTranslation();
    const formatter = useFormatter();
    const sites = useSites().data ?? [];
    const {count, latestAlarm} = group;
    const tone = getPriorityTone(group.priority);
    const siteName =
      sites.length > 1 &&
      group.sourceType !== 'site' &&
      sites.find(({id}) => id === group.siteId)?.name;
    const actor = getEventActor(t, latestAlarm);
    const timeSpan = count > 1 && describeTimeSpan(t, formatter, group);
    const sourceText =
      !isSourceOmitted && joinDetails(group.sourceName, siteName);
    const occurrenceText = joinDetails(
      timeSpan,
      actor && (count > 1 ? t('alarms.latestActor', {actor}) : actor),
    );
    const subtitle = joinDetails(
      [sourceText, occurrenceText].filter(Boolean).join('\n'),
      getPriorityLabel(t, group.priority),
    );

    return (
      <View
        style={[
          {backgroundColor: getToneTint(tone, 0.07)},
          isHighlighted && styles.highlighted,
        ]}
      >
        <ListRow
          title={getEventTitle(t, latestAlarm)}
          subtitle={subtitle}
          note={group.wasGranted ? t('alarms.wasGranted.title') : undefined}
          leading={<IconBadge icon={getEventIcon(latestAlarm)} tone={tone} />}
          trailing={
            count > 1 ? (
              <StatusPill tone={tone} label={t('alarms.times', {count})} />
            ) : (
              <AppText
                variant="caption"
                color={colors.foregroundTertiary}
                isTabular
              >
                {formatAlarmTime(formatter, group.lastTime)}
              </AppText>
            )
          }
          onPress={() => handlers.onOpenDetail(getGroupRoute(group))}
        />
        <AlarmGroupActions group={group} {...handlers} />
        <PriorityBar tone={tone} />
      </View>
    );
  },
);

/** A single alarm opens itself, and several open their list. */
function getGroupRoute(group: AlarmGroup): DetailRoute {
  return group.count === 1
    ? {name: 'EventDetail', params: {eventId: group.latestAlarm.id}}
    : {
        name: 'EventHistory',
        params: {
          title: group.sourceName,
          sourceId: group.sourceId,
          selection: {isUnacknowledged: true, types: [group.type]},
        },
      };
}

const styles = StyleSheet.create({
  highlighted: {backgroundColor: colors.primaryContainer},
});
