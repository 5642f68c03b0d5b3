import {yupResolver} from '@hookform/resolvers/yup';
import {useMemo, useState} from 'react';
import type {AlertRule} from '../../api/alertRules';
import {
  createEmptyRuleValues,
  getRuleFormValues,
  mergeRuleValues,
  ruleFormSchema,
  type RuleFormValues,
} from '../../domain/alertRuleForm';
import {useLanguage} from '../../i18n/useLanguage';
import {useSaveAlertRule} from '../../queries/alertRules';
import {useRevisionedForm, type FormModel} from '../editor';

export type RuleForm = ReturnType<typeof useRuleForm>;

/** Each tap in a sheet changes the form at once, so no way of closing the sheet loses input. */
export type RuleSheetProps = {
  form: RuleForm;
  isVisible: boolean;
  onClose: () => void;
};

export function useRuleForm(
  rule: AlertRule | undefined,
  onCreated: (ruleId: string) => void,
) {
  const [initialLanguage] = useState(useLanguage());
  const model = useMemo(
    (): FormModel<AlertRule, RuleFormValues> => ({
      kind: 'alertRule',
      resolver: yupResolver(ruleFormSchema),
      getValues: record =>
        record
          ? getRuleFormValues(record)
          : createEmptyRuleValues(initialLanguage),
      getName: ({name}) => name,
      mergeValues: mergeRuleValues,
    }),
    [initialLanguage],
  );
  const form = useRevisionedForm({
    model,
    record: rule,
    write: useSaveAlertRule(rule?.id),
    onCreated,
  });
  return {
    ...form,
    isSubmitted: form.methods.formState.submitCount > 0,
    setField: form.methods.setValue,
  };
}
