import {useTranslation} from 'react-i18next';
import type {Operator} from '../../api/operators';
import {StatusPill} from '../common';

const TONE_BY_STATE = {
  active: 'secure',
  locked: 'warning',
  disabled: 'neutral',
} as const;

export function OperatorStatePill({state}: Pick<Operator, 'state'>) {
  const {t} = useTranslation();
  return (
    <StatusPill
      tone={TONE_BY_STATE[state]}
      label={t(`operators.states.${state}`)}
    />
  );
}
