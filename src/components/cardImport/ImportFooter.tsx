import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../api/apiError';
import {countAffectedCards, getOpenChoices} from '../../domain/cardImport';
import type {CardImportFlow} from '../../queries/cardImports';
import {useIsOnline} from '../../session/connectionHooks';
import {Banner, Button, ErrorBanner} from '../common';

type Props = {flow: CardImportFlow};

export function ImportFooter({flow}: Props) {
  const {t} = useTranslation();
  const {picker, submission} = flow;
  return (
    <>
      {picker.isError && (
        <Banner
          tone="critical"
          {...t('cardImport.failures.unreadable', {returnObjects: true})}
        />
      )}
      {submission.error && <SubmissionErrorBanner error={submission.error} />}
      <NextStepButton flow={flow} />
    </>
  );
}

function NextStepButton({flow}: Props) {
  const {t} = useTranslation();
  const {draft, picker, inspection, preview, submission} = flow;
  const isOnline = useIsOnline();
  const result = preview.data;

  if (draft && (preview.isIdle || preview.isPending)) {
    return (
      <Button
        label={t('cardImport.review')}
        isDisabled={!isOnline || !getOpenChoices(draft).isComplete}
        isBusy={preview.isPending}
        onPress={() => preview.mutate(draft)}
      />
    );
  }
  if (draft && result?.problemRowCount === 0 && countAffectedCards(result)) {
    return (
      <Button
        label={t('cardImport.submit', {count: countAffectedCards(result)})}
        icon="upload"
        isDisabled={!isOnline}
        isBusy={submission.isPending}
        onPress={() => submission.mutate({draft, preview: result})}
      />
    );
  }
  return (
    <Button
      label={t(
        draft || !inspection.isIdle
          ? 'cardImport.chooseAnotherFile'
          : 'cardImport.chooseFile',
      )}
      icon="file"
      isDisabled={!isOnline || inspection.isPending}
      isBusy={picker.isPending}
      onPress={picker.mutate}
    />
  );
}

function SubmissionErrorBanner({error}: {error: Error}) {
  const {t} = useTranslation();
  return hasErrorCode(
    error,
    'IMPORT_HAS_PROBLEMS',
    'UNKNOWN_ACCESS_LEVEL',
    'REVISION_CONFLICT',
  ) ? (
    <Banner
      tone="critical"
      {...t('cardImport.failures.outdated', {returnObjects: true})}
    />
  ) : (
    <ErrorBanner error={error} />
  );
}
