import {useTranslation} from 'react-i18next';
import {formatCountdown} from '../../domain/doors';
import {useServerTime} from '../../hooks/useServerTime';
import {useAreDoorsCurrent} from '../../queries/equipment';
import {StatusPill} from '../common';

/** A component of its own, so that each tick renders only the pill. */
export function CountdownPill({unlockUntil}: {unlockUntil: string}) {
  const {t} = useTranslation();
  const isCurrent = useAreDoorsCurrent();
  const remainingMs = Date.parse(unlockUntil) - useServerTime(1000);
  return (
    <StatusPill
      tone={isCurrent ? 'open' : 'neutral'}
      label={
        remainingMs > 0
          ? t('doors.timeLeft', {time: formatCountdown(remainingMs)})
          : t('doors.timeElapsed')
      }
    />
  );
}
