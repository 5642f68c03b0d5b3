import {useTranslation} from 'react-i18next';
import {EmptyState} from '../common';

/** Fills the detail pane of the wide layout. */
export function EmptyDoorDetail({isSelecting}: {isSelecting: boolean}) {
  const {t} = useTranslation();
  return isSelecting ? (
    <EmptyState
      icon="checklist"
      tone="neutral"
      title={t('doors.selection.start')}
      message={t('doors.selection.hint')}
    />
  ) : (
    <EmptyState
      icon="door"
      tone="neutral"
      {...t('doors.noSelection', {returnObjects: true})}
    />
  );
}
