import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../api/apiError';
import {getFieldErrorText} from '../../i18n/errorText';
import {useIsOnline} from '../../realtime/hooks';
import {Banner, Button, ErrorBanner} from '../common';
import {ConflictFooter} from '../editor';
import type {LevelForm} from './useLevelForm';
import type {LevelSubmission} from './useLevelSubmission';

type Props = {
  form: LevelForm;
  submission: LevelSubmission;
  isNewLevel: boolean;
  /** Set while someone else's change blocks the save. */
  onReviewConflict: (() => void) | undefined;
};

export function LevelEditorFooter({
  form,
  submission,
  isNewLevel,
  onReviewConflict,
}: Props) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const entriesError = getFieldErrorText(t, form.entriesError);

  if (onReviewConflict) {
    return (
      <ConflictFooter
        title={t('levels.conflict.title')}
        onReview={onReviewConflict}
      />
    );
  }
  return (
    <>
      {entriesError !== undefined && (
        <Banner tone="critical" title={entriesError} />
      )}
      {submission.error && <SaveErrorBanner error={submission.error} />}
      <Button
        label={t('levels.save')}
        isDisabled={!isOnline || !(isNewLevel || form.hasUnsavedChanges)}
        isBusy={submission.isSaving}
        onPress={submission.submitLevel}
      />
    </>
  );
}

function SaveErrorBanner({error}: {error: Error}) {
  const {t} = useTranslation();
  return hasErrorCode(error, 'UNKNOWN_LEVEL_ENTRY') ? (
    <Banner
      tone="critical"
      {...t('levels.errors.unknownEntry', {returnObjects: true})}
    />
  ) : (
    <ErrorBanner error={error} />
  );
}
