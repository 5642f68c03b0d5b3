import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {AccessLevel} from '../../api/accessLevels';
import type {AccessPoint, Schedule} from '../../api/accessPoints';
import {MAX_LEVEL_NAME_LENGTH} from '../../domain/levelForm';
import {useEditorExit} from '../../hooks/useEditorExit';
import {useIsOnline} from '../../session/connectionHooks';
import {useToastStore} from '../../stores';
import {Banner, FormTextField, IconButton} from '../common';
import {EditorScreen} from '../editor';
import {SchedulesLink} from '../schedules';
import {DeleteLevelButton} from './DeleteLevelButton';
import {DisabledEntrySection} from './DisabledEntrySection';
import {EntrySection} from './EntrySection';
import {LevelCardsSection} from './LevelCardsSection';
import {LevelConflictSheet} from './LevelConflictSheet';
import {LevelEditorFooter} from './LevelEditorFooter';
import {ResponderSwitch} from './ResponderSwitch';
import {useLevelForm} from './useLevelForm';
import {useLevelPermission} from './useLevelPermission';

const TARGET_TYPES = ['door', 'floor'] as const;

type Props = {
  /** Undefined for a new level. */
  level: AccessLevel | undefined;
  /** The level that a new one copies. */
  sourceLevel: AccessLevel | undefined;
  points: AccessPoint[];
  schedules: Schedule[];
  isDeleted: boolean;
  /** The editor stays open for a new level, because assigning it is the next step. */
  onCreated: (levelId: string) => void;
  onDuplicate: () => void;
};

export function LevelEditor({
  level,
  sourceLevel,
  points,
  schedules,
  isDeleted,
  onCreated,
  onDuplicate,
}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showToast = useToastStore(state => state.showToast);
  const isOnline = useIsOnline();
  const hasEditPermission = useLevelPermission('levels.edit', level);
  const canEdit = hasEditPermission && !isDeleted;
  const {isClosing, closeEditor} = useEditorExit();
  const form = useLevelForm(level, sourceLevel, onCreated);

  function handleSaved(savedLevel: AccessLevel) {
    showToast(t('levels.saved', {name: savedLevel.name}));
    if (level) {
      closeEditor();
    } else {
      onCreated(savedLevel.id);
    }
  }

  // A short outage must not interrupt an operator who is editing.
  const isEditable = canEdit && (isOnline || form.hasUnsavedChanges || !level);
  const isSaving = form.write.isPending;
  const cardsSection = level && !isDeleted && (
    <LevelCardsSection level={level} />
  );

  return (
    <EditorScreen
      form={form}
      title={level?.name ?? t('levels.newTitle')}
      actions={
        level &&
        hasEditPermission && (
          <>
            <IconButton
              icon="copy"
              label={t('levels.duplicate')}
              isDisabled={!isOnline || isDeleted || isSaving}
              onPress={onDuplicate}
            />
            <DeleteLevelButton
              level={level}
              isDisabled={isDeleted || isSaving}
              onDeleted={closeEditor}
            />
          </>
        )
      }
      canEdit={canEdit}
      isDeleted={isDeleted}
      isClosing={isClosing}
      footer={
        <LevelEditorFooter form={form} level={level} onSaved={handleSaved} />
      }
      sheets={
        level && (
          <LevelConflictSheet level={level} points={points} form={form} />
        )
      }
    >
      {level?.otherSites && (
        <Banner
          tone="neutral"
          {...t(`siteAccess.level.${level.otherSites}`, {
            returnObjects: true,
          })}
        />
      )}
      {/* Assigning is all that an operator without levels.edit can do here. */}
      {!canEdit && cardsSection}
      {canEdit && (
        <FormTextField
          control={form.methods.control}
          name="name"
          label={t('levels.name')}
          placeholder={t('levels.namePlaceholder')}
          maxLength={MAX_LEVEL_NAME_LENGTH}
          enterKeyHint="done"
          readOnly={!isEditable || isSaving}
        />
      )}
      {TARGET_TYPES.map(targetType => (
        <EntrySection
          key={targetType}
          targetType={targetType}
          points={points}
          schedules={schedules}
          entries={form.entries}
          onChange={form.setEntries}
          isReadOnly={!isEditable}
          isDisabled={isSaving}
        />
      ))}
      <ResponderSwitch
        form={form}
        isReadOnly={!isEditable}
        isDisabled={isSaving}
      />
      {level && (
        <DisabledEntrySection
          levelId={level.id}
          entries={level.disabledEntries}
          canDelete={canEdit}
        />
      )}
      {canEdit && cardsSection}
      <SchedulesLink onPress={() => navigation.navigate('Schedules', {})} />
    </EditorScreen>
  );
}
