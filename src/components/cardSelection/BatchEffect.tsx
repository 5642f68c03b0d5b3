import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../api/apiError';
import type {useCardBatchPreview} from '../../queries/cardBatches';
import {colors} from '../../theme';
import {AppText, Banner, ErrorBanner, Panel} from '../common';
import type {BatchType} from './BatchSheet';

type Props = {type: BatchType; preview: ReturnType<typeof useCardBatchPreview>};

export function BatchEffect({
  type,
  preview: {data: effect, error, refetch},
}: Props) {
  const {t} = useTranslation();

  if (hasErrorCode(error, 'BATCH_TOO_LARGE')) {
    return (
      <Banner
        tone="warning"
        {...t('cardSelection.tooMany', {returnObjects: true})}
      />
    );
  }
  if (hasErrorCode(error, 'NOT_PERMITTED')) {
    return (
      <Banner
        tone="warning"
        {...t('cardSelection.notPermitted', {returnObjects: true})}
      />
    );
  }
  if (error) {
    return <ErrorBanner error={error} onRetry={refetch} />;
  }
  if (!effect) {
    return (
      <Panel>
        <AppText color={colors.foregroundSecondary}>
          {t('cardSelection.effect.loading')}
        </AppText>
      </Panel>
    );
  }
  const lines = [
    ['stopping', effect.stoppingCount, colors.statusWarning],
    ['starting', effect.startingCount, colors.statusWarning],
    ['unchanged', effect.unchangedCount, colors.foregroundSecondary],
    ['lost', effect.lostCount, colors.foregroundSecondary],
    [
      type === 'setExpiry' ? 'startsLater' : 'tooManyLevels',
      effect.conflictCount,
      colors.statusWarning,
    ],
  ] as const;

  return (
    <Panel>
      <AppText variant="bodyStrong" aria-live="polite">
        {effect.changedCount === 0
          ? t('cardSelection.effect.none')
          : t('cardSelection.effect.changed', {count: effect.changedCount})}
      </AppText>
      {lines.map(
        ([name, count, color]) =>
          count > 0 && (
            <AppText key={name} variant="secondary" color={color}>
              {t(`cardSelection.effect.${name}`, {count})}
            </AppText>
          ),
      )}
    </Panel>
  );
}
