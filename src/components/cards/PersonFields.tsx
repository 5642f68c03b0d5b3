import {useTranslation} from 'react-i18next';
import {useDepartments} from '../../queries/cardProfiles';
import {matchesSearch} from '../../utils/text';
import {Chip, ChipGroup, FormTextField} from '../common';
import type {CardForm} from './useCardForm';

const MAX_SUGGESTION_COUNT = 4;

type Props = Pick<CardForm, 'methods' | 'values' | 'base'> & {
  isReadOnly: boolean;
};

/** Suggests the existing departments, so that the list's filter has one spelling of each. */
export function PersonFields({
  methods: {control, setValue},
  values,
  base,
  isReadOnly,
}: Props) {
  const {t} = useTranslation();
  const department = values.department.trim();
  const isTyping = department !== '' && department !== base.values.department;
  const departments = useDepartments({isEnabled: isTyping}).data ?? [];
  const suggestions =
    isTyping && !departments.includes(department)
      ? departments
          .filter(name => matchesSearch(name, department))
          .slice(0, MAX_SUGGESTION_COUNT)
      : [];
  const sharedProps = {
    control,
    readOnly: isReadOnly,
    autoComplete: 'off',
    placeholder: t('cardProfile.optional'),
  } as const;

  return (
    <>
      <FormTextField
        {...sharedProps}
        name="department"
        label={t('cards.fields.department')}
        autoCapitalize="words"
      />
      {suggestions.length > 0 && (
        <ChipGroup>
          {suggestions.map(name => (
            <Chip
              key={name}
              label={name}
              onPress={() => setValue('department', name)}
            />
          ))}
        </ChipGroup>
      )}
      <FormTextField
        {...sharedProps}
        name="email"
        label={t('cards.fields.email')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        {...sharedProps}
        name="notes"
        label={t('cards.fields.notes')}
        multiline
      />
    </>
  );
}
