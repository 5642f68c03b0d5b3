import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {AccessLevel} from '../../api/accessLevels';
import {hasErrorCode} from '../../api/apiError';
import {getFieldErrorText} from '../../i18n/errorText';
import {useIsOnline} from '../../session/connectionHooks';
import {useIsPermitted} from '../../session/sessionScope';
import {Banner, Button, ErrorBanner} from '../common';
import {ConflictFooter} from '../editor';
import type {LevelForm} from './useLevelForm';
import type {LevelSubmission} from './useLevelSubmission';

type Props = {
  form: LevelForm;
  submission: LevelSubmission;
  /** Undefined for a new level. */
  level: AccessLevel | undefined;
  /** Set while someone else's change blocks the save. */
  onReviewConflict: (() => void) | undefined;
};

export function LevelEditorFooter({
  form,
  submission,
  level,
  onReviewConflict,
}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const canViewCards = useIsPermitted('cards.view');
  const canAssign = useIsPermitted('levels.assign') && canViewCards;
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
  // The cards section is below the entries, often out of view when a level has just been created.
  if (level?.cardCount === 0 && canAssign && !form.hasUnsavedChanges) {
    return (
      <Button
        label={t('levels.assignment.start')}
        isDisabled={!isOnline}
        onPress={() =>
          navigation.navigate('LevelCards', {
            levelId: level.id,
            initialView: 'all',
          })
        }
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
        isDisabled={!isOnline || (level && !form.hasUnsavedChanges)}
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
