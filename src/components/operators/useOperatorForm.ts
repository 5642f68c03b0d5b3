import {yupResolver} from '@hookform/resolvers/yup';
import {hasErrorCode} from '../../api/apiError';
import type {Operator} from '../../api/operators';
import {
  getOperatorFormValues,
  mergeOperatorValues,
  operatorFormSchema,
  type OperatorFormValues,
} from '../../domain/operatorForm';
import {useSaveOperator} from '../../queries/operators';
import {useRevisionedForm, type FormModel} from '../editor';

const OPERATOR_FORM_MODEL: FormModel<Operator, OperatorFormValues> = {
  kind: 'operator',
  resolver: yupResolver(operatorFormSchema),
  getValues: getOperatorFormValues,
  getName: operator => operator.displayName,
  mergeValues: mergeOperatorValues,
  findFieldError: error =>
    hasErrorCode(error, 'USERNAME_IN_USE')
      ? {name: 'username', message: 'operators.errors.usernameInUse'}
      : undefined,
};

export type OperatorForm = ReturnType<typeof useOperatorForm>;

export function useOperatorForm(
  operator: Operator | undefined,
  onCreated: (operatorId: string) => void,
  onPassword: (temporaryPassword: string | null) => void,
) {
  return useRevisionedForm({
    model: OPERATOR_FORM_MODEL,
    record: operator,
    write: useSaveOperator(operator?.id, onPassword),
    onCreated,
  });
}

export type OperatorFieldProps = {form: OperatorForm; isDisabled: boolean};
