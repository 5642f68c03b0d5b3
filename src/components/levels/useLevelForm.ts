import {yupResolver} from '@hookform/resolvers/yup';
import {useEffect, useEffectEvent, useMemo, useState} from 'react';
import {useController, useForm, useWatch} from 'react-hook-form';
import type {AccessLevel} from '../../api/accessLevels';
import {
  createLevelFormBase,
  hasLevelChanges,
  levelFormSchema,
  mergeLevelValues,
  type LevelFormValues,
} from '../../domain/levelForm';
import {useRestoredDraft, useOpenDraft} from '../../hooks/useDraft';

export type LevelForm = ReturnType<typeof useLevelForm>;

/** Holds the operator's input and the revision that it started from. `level` is the latest version, or undefined for a new level. */
export function useLevelForm(level: AccessLevel | undefined) {
  const draftName = `level:${level?.id ?? 'new'}` as const;
  const restoredDraft = useRestoredDraft(draftName);
  const [base, setBase] = useState(
    restoredDraft?.base ?? createLevelFormBase(level),
  );
  const methods = useForm<LevelFormValues>({
    resolver: yupResolver(levelFormSchema),
    defaultValues: restoredDraft?.values ?? base.values,
  });
  const name = useWatch({control: methods.control, name: 'name'});
  const entriesController = useController({
    control: methods.control,
    name: 'entries',
  });
  const entries = entriesController.field.value;

  const draft = useMemo(() => {
    const values = {name, entries};
    return hasLevelChanges(base.values, values) ? {base, values} : undefined;
  }, [base, name, entries]);
  useOpenDraft(draftName, draft);

  function restartFrom(latestLevel: AccessLevel) {
    const latest = createLevelFormBase(latestLevel);
    setBase(latest);
    methods.reset(latest.values);
  }

  /** Keeps the operator's edits on top of a newer version of the level. */
  function mergeWith(latestLevel: AccessLevel) {
    const latest = createLevelFormBase(latestLevel);
    setBase(latest);
    methods.reset(
      mergeLevelValues(base.values, {name, entries}, latest.values),
    );
  }

  const hasUnsavedChanges = draft !== undefined;
  const isOutdated = level !== undefined && level.revision > base.revision;
  const adoptLatestLevel = useEffectEvent(() => level && restartFrom(level));
  useEffect(() => {
    if (isOutdated && !hasUnsavedChanges) {
      adoptLatestLevel();
    }
  }, [isOutdated, hasUnsavedChanges]);

  return {
    methods,
    base,
    entries,
    entriesError: entriesController.fieldState.error,
    setEntries: (nextEntries: LevelFormValues['entries']) =>
      entriesController.field.onChange(nextEntries),
    hasUnsavedChanges,
    hasConflict: isOutdated && hasUnsavedChanges,
    isRestored: restoredDraft?.base === base,
    restartFrom,
    mergeWith,
  };
}
