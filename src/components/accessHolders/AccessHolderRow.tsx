import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {AccessHolder} from '../../api/history';
import type {Schemas} from '../../api/types';
import {getCardholderName} from '../../domain/card';
import {useFormatSchedule} from '../../i18n/scheduleText';
import {useFormatter} from '../../i18n/useFormatter';
import {colors, spacing} from '../../theme';
import {joinDetails} from '../../utils/text';
import {CardPhoto} from '../cards';
import {AppText, ListRow, StatusPill} from '../common';

const PHOTO_SIZE = 44;

type Props = {
  holder: AccessHolder;
  /** Adds the start to each grant. */
  hasPeriod: boolean;
  onOpenCard: (cardId: string) => void;
};

export const AccessHolderRow = memo(
  ({holder, hasPeriod, onOpenCard}: Props) => {
    const {t} = useTranslation();
    const {formatDay, formatTime, getLocalDate} = useFormatter();
    const {cardId, isDeleted, lastEntryAt} = holder;
    const name = getCardholderName(holder);
    return (
      <ListRow
        title={name}
        subtitle={joinDetails(holder.number, holder.department)}
        details={
          <View style={styles.details}>
            {holder.grants.map(grant => (
              <GrantText
                key={`${grant.accessLevelId} ${grant.startedAt}`}
                grant={grant}
                hasPeriod={hasPeriod}
              />
            ))}
            {lastEntryAt !== undefined && (
              <AppText variant="secondary" color={colors.foregroundTertiary}>
                {lastEntryAt === null
                  ? t('accessHolders.noEntry')
                  : t('accessHolders.lastEntry', {
                      day: formatDay(getLocalDate(lastEntryAt)),
                      time: formatTime(lastEntryAt),
                    })}
              </AppText>
            )}
            {isDeleted && (
              <View style={styles.status}>
                <StatusPill tone="neutral" label={t('accessHolders.deleted')} />
              </View>
            )}
          </View>
        }
        leading={
          <View style={styles.photo}>
            <CardPhoto
              cardId={cardId}
              photoId={holder.photoId}
              name={name}
              size={PHOTO_SIZE}
            />
          </View>
        }
        hasChevron={!isDeleted}
        onPress={isDeleted ? undefined : () => onOpenCard(cardId)}
      />
    );
  },
);

type GrantProps = {grant: Schemas['HeldGrant']; hasPeriod: boolean};

function GrantText({grant, hasPeriod}: GrantProps) {
  const {t} = useTranslation();
  const formatSchedule = useFormatSchedule();
  const {formatDate, formatTime, getLocalDate} = useFormatter();
  const {intervals, startedAt, endedAt} = grant;

  /** Whole days have no time. `dateOffsetMs` of -1 turns an exclusive end into its last day. */
  function formatBound(instant: string, dateOffsetMs = 0): string {
    const time = formatTime(instant);
    return time === '00:00'
      ? formatDate(getLocalDate(Date.parse(instant) + dateOffsetMs))
      : `${formatDate(getLocalDate(instant))}, ${time}`;
  }

  function describeRange(): string | null {
    const end = endedAt && formatBound(endedAt, -1);
    if (!hasPeriod) {
      return end && t('accessHolders.until', {end});
    }
    const start = formatBound(startedAt);
    return end ? `${start} – ${end}` : t('accessHolders.since', {start});
  }

  const rangeText = describeRange();
  return (
    <View>
      <AppText variant="secondary" color={colors.foregroundSecondary}>
        <AppText variant="label" color={colors.onPrimaryContainer}>
          {grant.accessLevelName}
        </AppText>
        {` · ${intervals ? formatSchedule({intervals}) : grant.scheduleName}`}
      </AppText>
      {rangeText !== null && (
        <AppText variant="secondary" color={colors.foregroundSecondary}>
          {rangeText}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: {alignSelf: 'flex-start'},
  details: {gap: spacing.xs, paddingTop: spacing.xs},
  status: {flexDirection: 'row'},
});
