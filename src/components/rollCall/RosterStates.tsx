import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {hasErrorCode} from '../../api/apiError';
import type {RollCall} from '../../api/rollCalls';
import {
  getHourCount,
  HOUR_COUNTS,
  type RosterView,
} from '../../domain/rollCall';
import {formatNameList} from '../../i18n/nameList';
import {useFormatter} from '../../i18n/useFormatter';
import {useStartRollCall} from '../../queries/rollCallMutations';
import {useIsOnline} from '../../session/connectionHooks';
import {colors, spacing} from '../../theme';
import {
  AppText,
  Banner,
  Button,
  EmptyState,
  ErrorBanner,
  OptionSheet,
  SkeletonRows,
} from '../common';
import {describeTime} from './presentation';
import type {Warnings} from './useRosterWarnings';

const MAX_LISTED_DOOR_COUNT = 3;

/** Says why the list may lack someone. */
export function RosterWarnings({
  rollCall,
  loadedCount,
  warnings,
}: {
  rollCall: RollCall;
  loadedCount: number;
  warnings: Warnings;
}) {
  const {t} = useTranslation();
  const {personCount, endedAt} = rollCall;
  const {isOutdated, isStale, offlineDoorNames} = warnings;

  return (
    (isOutdated || isStale || offlineDoorNames.length > 0) && (
      <View style={styles.warnings}>
        {isOutdated && (
          <Banner
            tone="critical"
            title={t('rollCall.outdated.title')}
            message={t('rollCall.outdated.message', {
              loadedCount,
              personCount,
            })}
          />
        )}
        {isStale && (
          <Banner
            tone="warning"
            icon="clock"
            {...t('rollCall.stale', {returnObjects: true})}
          />
        )}
        {offlineDoorNames.length > 0 && (
          <Banner
            tone="warning"
            icon="wifiOff"
            title={t('rollCall.offlineDoors.title')}
            message={t(
              `rollCall.offlineDoors.${endedAt === null ? 'running' : 'ended'}`,
              {
                doors: formatNameList(
                  t,
                  offlineDoorNames,
                  MAX_LISTED_DOOR_COUNT,
                ),
              },
            )}
          />
        )}
      </View>
    )
  );
}

export function EmptyRoster({
  reason,
  isComplete,
  onAdd,
}: {
  reason: RosterView | 'search';
  isComplete: boolean;
  onAdd?: () => void;
}) {
  const {t} = useTranslation();
  if (!isComplete) {
    return <SkeletonRows rowCount={3} />;
  }
  return (
    <EmptyState
      icon={reason === 'search' ? 'searchEmpty' : 'users'}
      tone="neutral"
      {...t(`rollCall.empty.${reason}`, {returnObjects: true})}
      action={
        onAdd && reason === 'search'
          ? {
              label: t('rollCall.add.title'),
              variant: 'secondary',
              onPress: onAdd,
            }
          : undefined
      }
    />
  );
}

/** States what the list cannot know, and lengthens its period. */
export function RosterFooter({rollCall}: {rollCall: RollCall}) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const isOnline = useIsOnline();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const extension = useStartRollCall(rollCall.id);
  const longerHourCounts = HOUR_COUNTS.filter(
    hourCount =>
      rollCall.endedAt === null && hourCount > getHourCount(rollCall),
  );

  return (
    <View style={styles.footer}>
      <AppText
        variant="secondary"
        color={colors.foregroundSecondary}
        isCentered
      >
        {t('rollCall.limitation')}
      </AppText>
      <AppText variant="caption" color={colors.foregroundTertiary} isCentered>
        {t('rollCall.startedBy', {
          name: rollCall.startedBy,
          time: describeTime(formatter, rollCall.startedAt),
        })}
      </AppText>
      {hasErrorCode(extension.error, 'ROLL_CALL_ENDED') ? (
        <Banner tone="critical" title={t('rollCall.hasEnded')} />
      ) : (
        extension.error && <ErrorBanner error={extension.error} />
      )}
      {longerHourCounts.length > 0 && (
        <Button
          isCompact
          variant="secondary"
          label={t('rollCall.extend')}
          isDisabled={!isOnline}
          isBusy={extension.isPending}
          onPress={() => setIsSheetVisible(true)}
          style={styles.button}
        />
      )}
      <OptionSheet
        isVisible={isSheetVisible && longerHourCounts.length > 0}
        onClose={() => setIsSheetVisible(false)}
        title={t('rollCall.extend')}
        options={longerHourCounts.map(hourCount => ({
          value: String(hourCount),
          title: t('rollCall.hoursBeforeStart', {hourCount}),
        }))}
        value={undefined}
        onChange={value =>
          extension.mutate({
            siteId: rollCall.siteId,
            hourCount: Number(value),
            rollCallId: rollCall.id,
          })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  warnings: {gap: spacing.md, paddingBottom: spacing.md},
  footer: {gap: spacing.sm},
  button: {alignSelf: 'center', marginTop: spacing.xs},
});
