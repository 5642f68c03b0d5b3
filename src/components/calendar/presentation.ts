import type {EntryKind} from '../../domain/calendar';
import type {Tone} from '../../theme';
import type {IconName} from '../icons';

export const APPEARANCE_BY_ENTRY_KIND: Record<
  EntryKind,
  {icon: IconName; tone: Tone}
> = {
  closed: {icon: 'calendar', tone: 'warning'},
  cardsOnly: {icon: 'card', tone: 'secure'},
  unlocked: {icon: 'unlock', tone: 'open'},
};
