import {useEffect, useEffectEvent, useState} from 'react';
import type {FieldPath, FieldValues, Resolver} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {useStore} from 'zustand';
import {hasErrorCode} from '../../api/apiError';
import {mergeFields} from '../../domain/formValues';
import {
  findEarlierResult,
  type FormSubmission,
  type Write,
} from '../../queries/useWrite';
import {useStores} from '../../stores';
import {useDraftForm} from './useDraftForm';

type RevisionedRecord = {id: string; revision: number};

/** How one kind of record is edited. */
export type FormModel<Stored, Values extends FieldValues> = {
  /** Prefixes the name of the draft. */
  kind: string;
  resolver: Resolver<Values>;
  /** Without `record`, returns the values of an empty form. */
  getValues: (record?: Stored) => Values;
  getName: (record: Stored) => string;
  /** Returns the field and the translation key of a refusal that belongs beside a field. */
  findFieldError?: (
    error: Error,
  ) => {name: FieldPath<Values>; message: string} | undefined;
  /** Defaults to comparing each field. */
  hasChanges?: (base: Values, edited: Values) => boolean;
  /** Defaults to taking each edited field whole. */
  mergeValues?: (base: Values, edited: Values, latest: Values) => Values;
  /** Defaults to comparing `revision`. */
  isNewer?: (latest: Stored, base: Stored) => boolean;
};

type Options<Stored, Values extends FieldValues> = {
  model: FormModel<Stored, Values>;
  /** The latest version, or undefined for a new record. */
  record: Stored | undefined;
  write: Write<Stored, FormSubmission<Stored, Values>>;
  /** The editor of a new record continues as the editor of the stored record `id`. */
  onCreated?: (id: string) => void;
  /** True while a camera covers the form, or another write of the record is unconfirmed. */
  isPaused?: boolean;
};

/** The part of a form that EditorFooter and ConflictSheet need. */
export type EditorStatus = {
  /** Set while another operator's change blocks the save. */
  conflict?: {
    isSheetOpen: boolean;
    setIsSheetOpen: (isOpen: boolean) => void;
    mergeChanges: () => void;
    discardChanges: () => void;
  };
  /** Set when an attempt whose response was lost created a record from other input. */
  earlierRecord?: {name: string; editRecord: () => void};
  /** A failed save that no field shows. */
  saveError: Error | null;
};

/**
 * Edits a record against the revision that the operator saw. A newer version replaces the form only
 * while the form is unedited and no sheet covers it. Over an edit it becomes a conflict to review.
 */
export function useRevisionedForm<
  Stored extends RevisionedRecord,
  Values extends FieldValues,
>({model, record, write, onCreated, isPaused}: Options<Stored, Values>) {
  const {mergeValues = mergeFields<Values>, isNewer = hasHigherRevision} =
    model;
  const form = useDraftForm<Values, Stored>({
    name: `${model.kind}:${record?.id ?? 'new'}`,
    resolver: model.resolver,
    initialBase: {record, values: model.getValues(record)},
    hasChanges: model.hasChanges,
  });
  const {methods, base, hasUnsavedChanges} = form;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isCovered = useStore(
    useStores().sheets,
    state => state.openSheetCount > 0,
  );

  /** Makes `nextRecord` the base, with `values` as the unsaved input. */
  function rebaseForm(nextRecord: Stored, values?: Values) {
    form.resetForm(
      {record: nextRecord, values: model.getValues(nextRecord)},
      values,
    );
  }

  function mergeWith(latest: Stored, edited = methods.getValues()) {
    rebaseForm(
      latest,
      mergeValues(base.values, edited, model.getValues(latest)),
    );
  }

  function saveForm(onSaved: (savedRecord: Stored) => void) {
    return methods.handleSubmit(values => {
      Keyboard.dismiss();
      write.mutate(
        {base: base.record, values},
        {
          onSuccess(savedRecord) {
            // The mutation's variables can hold a secret.
            write.reset();
            rebaseForm(savedRecord);
            onSaved(savedRecord);
          },
          onError(error) {
            const earlierResult = findEarlierResult<Stored>(error);
            if (earlierResult && base.record) {
              rebaseForm(earlierResult, values);
            }
            setIsSheetOpen(hasErrorCode(error, 'REVISION_CONFLICT'));
          },
        },
      );
    })();
  }

  const newerRecord =
    record && base.record && isNewer(record, base.record) ? record : undefined;
  const isRefused = hasErrorCode(write.error, 'REVISION_CONFLICT');
  // The newer version may be the operator's own write, which the retry reveals.
  const isWaiting = write.isUnconfirmed || (isPaused && !isRefused);

  const recordToAdopt =
    isWaiting || isCovered || hasUnsavedChanges ? undefined : newerRecord;
  const adoptRecord = useEffectEvent((latest: Stored) => rebaseForm(latest));
  useEffect(() => {
    if (recordToAdopt) {
      adoptRecord(recordToAdopt);
    }
  }, [recordToAdopt]);

  // In an effect, because a field can be read-only during the save, and a phone does not focus one.
  const {setError} = methods;
  useEffect(() => {
    const fieldError = write.error && model.findFieldError?.(write.error);
    if (fieldError) {
      const {name, message} = fieldError;
      setError(name, {type: 'server', message}, {shouldFocus: true});
    }
  }, [write.error, model, setError]);

  function getConflict(latest: Stored): EditorStatus['conflict'] {
    function resolveConflict(applyChoice: (latest: Stored) => void) {
      applyChoice(latest);
      write.reset();
      setIsSheetOpen(false);
    }
    return {
      isSheetOpen,
      setIsSheetOpen,
      mergeChanges: () => resolveConflict(mergeWith),
      discardChanges: () => resolveConflict(rebaseForm),
    };
  }

  const createdRecord = base.record
    ? undefined
    : findEarlierResult<Stored>(write.error);
  const status: EditorStatus = {
    conflict:
      newerRecord && hasUnsavedChanges && !isWaiting
        ? getConflict(newerRecord)
        : undefined,
    earlierRecord: createdRecord && {
      name: model.getName(createdRecord),
      editRecord() {
        rebaseForm(createdRecord, methods.getValues());
        write.reset();
        onCreated?.(createdRecord.id);
      },
    },
    saveError:
      write.error && !createdRecord && !model.findFieldError?.(write.error)
        ? write.error
        : null,
  };

  return {
    ...form,
    ...status,
    write,
    /** Input that equals `base` again can still differ from what an unconfirmed save stored. */
    canSave: !base.record || hasUnsavedChanges || write.isUnconfirmed,
    /** Validates, then saves. */
    saveForm,
    rebaseForm,
    mergeWith,
  };
}

function hasHigherRevision(latest: RevisionedRecord, base: RevisionedRecord) {
  return latest.revision > base.revision;
}
