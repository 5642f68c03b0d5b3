import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../api/apiError';
import type {CardImportFlow} from '../../queries/cardImports';
import {useIsOnline} from '../../session/connectionHooks';
import {Banner, Button, ErrorBanner} from '../common';

export function ImportFooter({
  flow: {picker, preview, submission},
}: {
  flow: CardImportFlow;
}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();

  return (
    <>
      {picker.isError && (
        <Banner
          tone="critical"
          {...t('cardImport.failures.unreadable', {returnObjects: true})}
        />
      )}
      {submission.error && <SubmissionErrorBanner error={submission.error} />}
      {preview.isSuccess && preview.data.problemRowCount === 0 ? (
        <Button
          label={t('cardImport.submit', {count: preview.data.rowCount})}
          icon="upload"
          isDisabled={!isOnline}
          isBusy={submission.isPending}
          onPress={() => submission.mutate(preview.variables)}
        />
      ) : (
        <Button
          label={t(
            preview.isIdle
              ? 'cardImport.chooseFile'
              : 'cardImport.chooseAnotherFile',
          )}
          icon="file"
          isDisabled={!isOnline || preview.isPending}
          isBusy={picker.isPending}
          onPress={picker.mutate}
        />
      )}
    </>
  );
}

function SubmissionErrorBanner({error}: {error: Error}) {
  const {t} = useTranslation();
  return hasErrorCode(error, 'IMPORT_HAS_PROBLEMS', 'UNKNOWN_ACCESS_LEVEL') ? (
    <Banner
      tone="critical"
      {...t('cardImport.failures.outdated', {returnObjects: true})}
    />
  ) : (
    <ErrorBanner error={error} />
  );
}
