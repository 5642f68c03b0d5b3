import type {TFunction} from 'i18next';
import type {Door} from '../domain/doors';

/** Returns a warning while the controller has not confirmed which cards it accepts. */
export function getRestrictionWarning(
  t: TFunction,
  {cardRestrictionState: state}: Pick<Door, 'cardRestrictionState'>,
): string | undefined {
  return state === 'restricting' || state === 'restoring'
    ? t(`lockdown.warnings.${state}`)
    : undefined;
}
