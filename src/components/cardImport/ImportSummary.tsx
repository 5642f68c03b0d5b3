import {useTranslation} from 'react-i18next';
import type {CardImport} from '../../api/cardImports';
import {countAffectedCards, needsOnlyDateOrder} from '../../domain/cardImport';
import {joinDetails} from '../../utils/text';
import {Banner} from '../common';

export function ImportSummary({result}: {result: CardImport}) {
  const {t} = useTranslation();
  const {ignoredHeaders, skippedRowCount} = result;
  return (
    <>
      <StatusBanner result={result} />
      {skippedRowCount > 0 && (
        <Banner
          tone="warning"
          title={t('cardImport.summary.skipped', {count: skippedRowCount})}
        />
      )}
      {ignoredHeaders.length > 0 && (
        <Banner
          tone="neutral"
          title={t('cardImport.summary.ignoredColumns', {
            count: ignoredHeaders.length,
          })}
          message={ignoredHeaders.join(', ')}
        />
      )}
    </>
  );
}

function StatusBanner({result}: {result: CardImport}) {
  const {t} = useTranslation();
  if (result.problemRowCount === 0) {
    const hasEffect = countAffectedCards(result) > 0;
    return (
      <Banner
        tone={hasEffect ? 'secure' : 'neutral'}
        title={t(`cardImport.summary.${hasEffect ? 'ready' : 'noEffect'}`)}
        message={joinDetails(
          t('cardImport.counts.new', {count: result.newRowCount}),
          t('cardImport.counts.changed', {count: result.changedRowCount}),
          t('cardImport.counts.unchanged', {count: result.unchangedRowCount}),
        )}
      />
    );
  }
  return needsOnlyDateOrder(result) ? (
    <Banner
      tone="warning"
      {...t('cardImport.summary.dateOrder', {returnObjects: true})}
    />
  ) : (
    <Banner
      tone="critical"
      title={t('cardImport.summary.problems', {count: result.problemRowCount})}
      message={t('cardImport.summary.fixHint')}
    />
  );
}
