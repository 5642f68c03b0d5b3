import {yupResolver} from '@hookform/resolvers/yup';
import {useController} from 'react-hook-form';
import type {AccessLevel} from '../../api/accessLevels';
import {hasErrorCode} from '../../api/apiError';
import {
  getLevelFormValues,
  hasLevelChanges,
  levelFormSchema,
  mergeLevelValues,
  type LevelFormValues,
} from '../../domain/levelForm';
import {useSaveLevel} from '../../queries/accessLevelMutations';
import {useRevisionedForm, type FormModel} from '../editor';

const LEVEL_FORM_MODEL: FormModel<AccessLevel, LevelFormValues> = {
  kind: 'level',
  resolver: yupResolver(levelFormSchema),
  getValues: getLevelFormValues,
  getName: level => level.name,
  hasChanges: hasLevelChanges,
  mergeValues: mergeLevelValues,
  findFieldError: error =>
    hasErrorCode(error, 'ACCESS_LEVEL_NAME_IN_USE')
      ? {name: 'name', message: 'levels.errors.nameInUse'}
      : undefined,
};

export type LevelForm = ReturnType<typeof useLevelForm>;

export function useLevelForm(
  level: AccessLevel | undefined,
  onCreated: (levelId: string) => void,
) {
  const form = useRevisionedForm({
    model: LEVEL_FORM_MODEL,
    record: level,
    write: useSaveLevel(level?.id),
    onCreated,
  });
  const {field, fieldState} = useController({
    control: form.methods.control,
    name: 'entries',
  });

  return {
    ...form,
    entries: field.value,
    entriesError: fieldState.error,
    setEntries: (entries: LevelFormValues['entries']) =>
      field.onChange(entries),
  };
}
