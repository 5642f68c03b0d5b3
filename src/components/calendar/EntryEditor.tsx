import {useTranslation} from 'react-i18next';
import type {AccessPoint} from '../../api/accessPoints';
import type {CalendarEntry} from '../../api/calendar';
import type {Schemas} from '../../api/types';
import {hasEntryEnded} from '../../domain/calendar';
import {convertToEntry, hasTargets} from '../../domain/calendarForm';
import {useEditorExit} from '../../hooks/useEditorExit';
import {useServerTime} from '../../hooks/useServerTime';
import {useDeleteEntry} from '../../queries/calendar';
import {useIsOnline} from '../../session/connectionHooks';
import {useIsPermitted, useSession} from '../../session/sessionScope';
import {useToastStore} from '../../stores';
import {Banner, EmptyPanel} from '../common';
import {
  ConflictSheet,
  DeleteButton,
  EditorFooter,
  EditorScreen,
  SaveButton,
} from '../editor';
import {EntryDetails} from './EntryDetails';
import {EntryEffects} from './EntryEffects';
import {EntryFields} from './EntryFields';
import {getSaveErrorText} from './getSaveErrorText';
import {useEntryForm} from './useEntryForm';

type Props = {
  /** Undefined for a new entry. */
  entry: CalendarEntry | undefined;
  date: string | undefined;
  sites: Schemas['Site'][];
  points: AccessPoint[];
  isDeleted: boolean;
  onCreated: (entryId: string) => void;
};

export function EntryEditor({
  entry,
  date,
  sites,
  points,
  isDeleted,
  onCreated,
}: Props) {
  const {t} = useTranslation();
  const showToast = useToastStore(state => state.showToast);
  const {timeZone} = useSession();
  const nowMs = useServerTime();
  const isOnline = useIsOnline();
  const canEdit = useIsPermitted('calendar.edit') && !entry?.hasOtherSites;
  const {isClosing, closeEditor} = useEditorExit();
  const form = useEntryForm({
    entry,
    date,
    siteIds: sites.map(({id}) => id),
    onCreated,
  });
  const deletion = useDeleteEntry(entry?.id ?? 'new');
  const {values, hasUnsavedChanges} = form;
  const hasEnded = entry !== undefined && hasEntryEnded(entry, timeZone, nowMs);
  // Neither an outage nor the entry's end interrupts an operator who is editing.
  const isEditable =
    canEdit &&
    !isDeleted &&
    (!entry || hasUnsavedChanges || (isOnline && !hasEnded));

  function handleSaved({name}: CalendarEntry) {
    showToast(t('calendar.saved', {name}));
    closeEditor();
  }

  return (
    <EditorScreen
      form={form}
      title={entry?.name ?? t('calendar.newEntry')}
      isEditor={canEdit}
      actions={
        entry &&
        canEdit && (
          <DeleteButton
            deletion={deletion}
            label={t('calendar.deletion.label')}
            title={t('calendar.deletion.title', {name: entry.name})}
            message={t(`calendar.deletion.${entry.kind}`)}
            successMessage={t('calendar.deletion.done', {name: entry.name})}
            isDisabled={isDeleted || form.write.isPending}
            onDeleted={closeEditor}
          />
        )
      }
      canEdit={isEditable}
      isDeleted={isDeleted}
      isClosing={isClosing}
      footer={
        <EditorFooter
          form={form}
          conflictTitle={t('calendar.conflict.title')}
          errorText={getSaveErrorText(t, form.saveError)}
        >
          <SaveButton
            form={form}
            label={t('calendar.save')}
            onSaved={handleSaved}
          />
        </EditorFooter>
      }
      sheets={
        entry && (
          <ConflictSheet
            form={form}
            title={t('calendar.conflict.title')}
            message={t('calendar.conflict.message')}
          >
            <EntryDetails entry={entry} />
          </ConflictSheet>
        )
      }
    >
      {entry?.hasOtherSites && (
        <Banner tone="neutral" title={t('calendar.otherSites')} />
      )}
      {isEditable && <EntryFields form={form} sites={sites} points={points} />}
      {isEditable && !isClosing && hasTargets(values) && !form.rangeProblem && (
        <EntryEffects
          entry={convertToEntry(values, timeZone)}
          entryId={entry?.id}
          hasUnsavedChanges={hasUnsavedChanges || !entry}
        />
      )}
      {entry && !isEditable && (
        <>
          <EntryDetails entry={entry} />
          <EmptyPanel
            message={t(
              hasEnded ? 'calendar.ended' : `calendar.kindHints.${entry.kind}`,
            )}
          />
        </>
      )}
    </EditorScreen>
  );
}
