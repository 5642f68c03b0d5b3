import {useTranslation} from 'react-i18next';
import type {CardImport} from '../../api/cardImports';
import {needsOnlyDateOrder} from '../../domain/cardImport';
import {Banner} from '../common';

export function ImportSummary({result}: {result: CardImport}) {
  const {t} = useTranslation();
  const {ignoredHeaders} = result;
  return (
    <>
      <StatusBanner result={result} />
      {ignoredHeaders.length > 0 && (
        <Banner
          tone="warning"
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
    return (
      <Banner
        tone="secure"
        {...t('cardImport.summary.ready', {returnObjects: true})}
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
