export {AppText} from './AppText';
export {AppTextInput} from './AppTextInput';
export {Banner, ErrorBanner} from './Banner';
export {BottomSheet} from './BottomSheet';
export {Button} from './Button';
export {ButtonRow} from './ButtonRow';
export {ButtonStack} from './ButtonStack';
export {Chip, ChipGroup, ChipRow, FilterChip} from './Chip';
export {ConfirmationSheet} from './ConfirmationSheet';
export {DateRangeField} from './DateRangeField';
export {DateRangeSheet} from './DateRangeSheet';
export {DateTimeField} from './DateTimeField';
export {DiscardGuard, DiscardPromptProvider} from './DiscardGuard';
export {EmptyState, NoResultsState, UnavailableState} from './EmptyState';
export {DetailRow} from './DetailRow';
export {Field, FieldNote, inputStyles} from './Field';
export {FieldColumns} from './FieldColumns';
export {FieldErrorContext, useScrollToFirstError} from './fieldErrors';
export {FormTextField} from './FormTextField';
export {
  GroupedList,
  type GroupedListHandle,
  type GroupedListProps,
  type ListSection,
} from './GroupedList';
export {IconBadge} from './IconBadge';
export {IconButton} from './IconButton';
export {ListRow} from './ListRow';
export {NoticesContext, NoticeSlot} from './NoticeSlot';
export {OptionSheet} from './OptionSheet';
export {EmptyPanel, Panel} from './Panel';
export {ItemPlaceholder, QueryPlaceholder} from './QueryPlaceholder';
export {RecipientField} from './RecipientField';
export {RowGroup} from './RowGroup';
export {SearchField} from './SearchField';
export {Section} from './Section';
export {SegmentedControl} from './SegmentedControl';
export {Skeleton, SkeletonBlock, SkeletonRows} from './Skeleton';
export {Spinner} from './Spinner';
export {StatusPanel} from './StatusPanel';
export {StatusPill} from './StatusPill';
export {SwitchField} from './Switch';
export {TextButton} from './TextButton';
export {TextField} from './TextField';
export {Touchable} from './Touchable';
export {UnsavedInputWarning} from './UnsavedInputWarning';
