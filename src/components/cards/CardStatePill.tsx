import {useTranslation} from 'react-i18next';
import type {Card} from '../../api/cards';
import type {Tone} from '../../theme';
import {StatusPill} from '../common';

const TONE_BY_STATE: Record<Card['displayState'], Tone> = {
  active: 'secure',
  notYetValid: 'open',
  suspended: 'warning',
  lost: 'critical',
  expired: 'neutral',
};

export function CardStatePill({state}: {state: Card['displayState']}) {
  const {t} = useTranslation();
  return (
    <StatusPill
      label={t(`cards.states.${state}`)}
      tone={TONE_BY_STATE[state]}
    />
  );
}
