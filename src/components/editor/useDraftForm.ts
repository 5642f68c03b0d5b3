import {useMemo, useState} from 'react';
import {
  useForm,
  useWatch,
  type FieldValues,
  type Resolver,
} from 'react-hook-form';
import {hasChangedFields} from '../../domain/formValues';
import {useOpenDraft, useRestoredDraft} from '../../hooks/useDraft';

/** What the operator's edits started from. `record` is absent until something is stored. */
type FormBase<Values, Stored> = {values: Values; record?: Stored};

type FormDraft<Values, Stored> = {
  base: FormBase<Values, Stored>;
  values: Values;
};

type Options<Values extends FieldValues, Stored> = {
  /** Starts with the kind of form, and is unique among the open screens. */
  name: string;
  resolver: Resolver<Values>;
  initialBase: FormBase<Values, Stored>;
  /** Defaults to comparing each field. */
  hasChanges?: (base: Values, edited: Values) => boolean;
};

/** A form whose unsaved input survives an expired session. */
export function useDraftForm<Values extends FieldValues, Stored = never>({
  name,
  resolver,
  initialBase,
  hasChanges = hasChangedFields,
}: Options<Values, Stored>) {
  // Only this form writes the draft of `name`, so the draft has its types.
  const restoredDraft = useRestoredDraft(`form:${name}`) as
    FormDraft<Values, Stored> | undefined;
  const [base, setBase] = useState(restoredDraft?.base ?? initialBase);
  const [initialValues] = useState(restoredDraft?.values ?? base.values);
  const methods = useForm<Values>({resolver, values: initialValues});
  const values = useWatch({
    control: methods.control,
    compute: (currentValues: Values) => currentValues,
  });

  const draft = useMemo(
    () => (hasChanges(base.values, values) ? {base, values} : undefined),
    [hasChanges, base, values],
  );
  useOpenDraft(`form:${name}`, draft);

  return {
    methods,
    base,
    values,
    hasUnsavedChanges: draft !== undefined,
    isRestored: restoredDraft?.base === base,
    resetForm(
      nextBase: FormBase<Values, Stored>,
      nextValues = nextBase.values,
    ) {
      setBase(nextBase);
      methods.reset(nextValues);
    },
  };
}
