import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {EventSelection} from '../../domain/eventSelection';
import {useIsLargeText} from '../../hooks/useLayout';
import {useActivity} from '../../queries/dashboard';
import {useSelectedSite} from '../../queries/sites';
import {useSession} from '../../session/sessionScope';
import {colors, sizes, spacing} from '../../theme';
import {
  AppText,
  EmptyPanel,
  Panel,
  Section,
  Skeleton,
  SkeletonBlock,
  Touchable,
} from '../common';
import {useOpenEventsArea} from '../events/useOpenEventsArea';
import {SummaryLink} from '../reports';
import {ActivityChart} from './ActivityChart';
import {
  convertPeriodToRange,
  selectActivity,
  type ActivityModel,
} from './activityModel';

const PANEL_HEIGHT = 184;

const TOTALS = [
  {field: 'entryCount', color: colors.foreground, types: ['AccessGranted']},
  {field: 'personCount', color: colors.foreground, types: ['AccessGranted']},
  {field: 'denialCount', color: colors.statusWarning, types: ['AccessDenied']},
  {field: 'alarmCount', color: colors.statusCritical, types: 'alarms'},
] satisfies {
  field: keyof ActivityModel;
  color: string;
  types: EventSelection['types'];
}[];

/** The last 24 hours at the selected site. */
export function ActivitySection() {
  const {t} = useTranslation();
  const {site} = useSelectedSite();
  const {data, isPending} = useActivity();
  const activity = data && selectActivity(data, site?.id);

  function renderContent() {
    if (activity) {
      return <ActivityPanel activity={activity} />;
    }
    return isPending ? (
      <Skeleton>
        <SkeletonBlock height={PANEL_HEIGHT} />
      </Skeleton>
    ) : (
      <EmptyPanel message={t('home.activity.unavailable')} />
    );
  }

  return (
    <Section title={t('home.activity.title')} action={<SummaryLink />}>
      {renderContent()}
    </Section>
  );
}

function ActivityPanel({activity}: {activity: ActivityModel}) {
  const {t} = useTranslation();
  const {timeZone} = useSession();
  const openEventsArea = useOpenEventsArea();
  const isLargeText = useIsLargeText();

  return (
    <Panel style={styles.panel}>
      <View style={styles.totals}>
        {TOTALS.map(({field, color, types}) => (
          <Touchable
            key={field}
            aria-label={t(`home.activity.${field}`, {count: activity[field]})}
            onPress={() =>
              openEventsArea({
                types,
                timeRange: convertPeriodToRange(activity, timeZone),
              })
            }
            style={[styles.total, isLargeText && styles.stackedTotal]}
          >
            <AppText
              variant="heading"
              color={activity[field] > 0 ? color : colors.foregroundSecondary}
            >
              {t('home.activity.total', {total: activity[field]})}
            </AppText>
            <AppText variant="caption" color={colors.foregroundTertiary}>
              {t(`home.activity.totalLabels.${field}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
      <ActivityChart
        hours={activity.hours}
        onPressHour={hour =>
          openEventsArea({timeRange: convertPeriodToRange(hour, timeZone)})
        }
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {gap: spacing.xs, paddingVertical: spacing.md},
  totals: {flexDirection: 'row', flexWrap: 'wrap'},
  total: {flexGrow: 1, minWidth: '24%', minHeight: sizes.touchTarget},
  stackedTotal: {minWidth: '49%'},
});
