import {useTranslation} from 'react-i18next';
import {IconButton} from '../common';

type Props = {
  visibleIds: string[];
  /** Null until the operator starts a selection. */
  selectedIds: ReadonlySet<string> | null;
  setSelectedIds: (doorIds: ReadonlySet<string> | null) => void;
};

export function SelectionButtons({
  visibleIds,
  selectedIds,
  setSelectedIds,
}: Props) {
  const {t} = useTranslation();
  if (!selectedIds) {
    return (
      <IconButton
        icon="checklist"
        label={t('doors.selection.start')}
        onPress={() => setSelectedIds(new Set())}
      />
    );
  }
  const areAllSelected =
    selectedIds.size > 0 && visibleIds.every(id => selectedIds.has(id));
  return (
    <>
      <IconButton
        icon="checkDouble"
        variant={areAllSelected ? 'selected' : 'secondary'}
        label={t(areAllSelected ? 'common.deselectAll' : 'common.selectAll')}
        onPress={() =>
          setSelectedIds(
            new Set(areAllSelected ? [] : [...selectedIds, ...visibleIds]),
          )
        }
      />
      <IconButton
        icon="close"
        label={t('doors.selection.cancel')}
        onPress={() => setSelectedIds(null)}
      />
    </>
  );
}
