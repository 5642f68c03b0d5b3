import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {AccessLevel} from '../../api/accessLevels';
import {hasErrorCode} from '../../api/apiError';
import {getFieldErrorText} from '../../i18n/errorText';
import {useIsOnline} from '../../session/connectionHooks';
import {useIsPermitted} from '../../session/sessionScope';
import {Banner, Button} from '../common';
import {EditorFooter, SaveButton} from '../editor';
import type {LevelForm} from './useLevelForm';

type Props = {
  form: LevelForm;
  /** Undefined for a new level. */
  level: AccessLevel | undefined;
  onSaved: (savedLevel: AccessLevel) => void;
};

export function LevelEditorFooter({form, level, onSaved}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const canViewCards = useIsPermitted('cards.view');
  const canAssign = useIsPermitted('levels.assign') && canViewCards;
  const isOnline = useIsOnline();
  const entriesError = getFieldErrorText(t, form.entriesError);

  // The cards section is below the entries, often out of view when a level has just been created.
  if (level?.cardCount === 0 && canAssign && !form.canSave) {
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
    <EditorFooter
      form={form}
      conflictTitle={t('levels.conflict.title')}
      errorText={
        hasErrorCode(form.saveError, 'UNKNOWN_LEVEL_ENTRY')
          ? t('levels.errors.unknownEntry', {returnObjects: true})
          : undefined
      }
    >
      {entriesError !== undefined && (
        <Banner tone="critical" title={entriesError} />
      )}
      <SaveButton form={form} label={t('levels.save')} onSaved={onSaved} />
    </EditorFooter>
  );
}
