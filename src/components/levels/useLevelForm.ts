import {yupResolver} from '@hookform/resolvers/yup';
import {useMemo} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {AccessLevel} from '../../api/accessLevels';
import {hasErrorCode} from '../../api/apiError';
import {
  getCopyValues,
  getLevelFormValues,
  hasLevelChanges,
  levelFormSchema,
  mergeLevelValues,
  type LevelFormValues,
} from '../../domain/levelForm';
import {useSaveLevel} from '../../queries/accessLevelMutations';
import {useRevisionedForm, type FormModel} from '../editor';

const LEVEL_FORM_MODEL: Omit<
  FormModel<AccessLevel, LevelFormValues>,
  'getValues'
> = {
  kind: 'level',
  resolver: yupResolver(levelFormSchema),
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
  sourceLevel: AccessLevel | undefined,
  onCreated: (levelId: string) => void,
) {
  const {t} = useTranslation();
  const model = useMemo(
    () => ({
      ...LEVEL_FORM_MODEL,
      getValues: (record?: AccessLevel) =>
        sourceLevel && !record
          ? getCopyValues(sourceLevel, t('levels.copySuffix'))
          : getLevelFormValues(record),
    }),
    [sourceLevel, t],
  );
  const form = useRevisionedForm({
    model,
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
