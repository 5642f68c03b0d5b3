import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {AccessPoint} from '../../api/accessPoints';
import {
  getAccessPointName,
  groupAccessPoints,
  matchesAccessPoint,
} from '../../domain/accessPoint';
import {IconBadge, ListRow} from '../common';
import {SearchableList} from '../layout';

/** A row represents one door or floor, or all the listed ones of its group. */
type Row = {
  id: string;
  title: string;
  type?: AccessPoint['type'];
  pointIds: string[];
};

type Props = {
  points: AccessPoint[];
  searchLabel: string;
  /** Checkboxes come with one more row per group, which selects the whole group. */
  role: 'checkbox' | 'radio';
  selectedIds: Set<string>;
  /** Chips between the search field and the list. */
  filters?: ReactNode;
  onToggle: (pointIds: string[], isSelected: boolean) => void;
};

/** A searchable, virtualized choice among doors by site and floors by cab. */
export function AccessPointList({
  points,
  searchLabel,
  role,
  selectedIds,
  filters,
  onToggle,
}: Props) {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  const sections = useMemo(
    () =>
      groupAccessPoints(
        points.filter(point => matchesAccessPoint(point, search)),
      ).map(group => {
        const rows = group.items.map(createPointRow);
        const groupRow: Row = {
          id: `group ${group.key}`,
          title: t('levels.picker.selectGroup', {pointCount: rows.length}),
          pointIds: rows.map(({id}) => id),
        };
        return {
          ...group,
          items:
            role === 'checkbox' && rows.length > 1 ? [groupRow, ...rows] : rows,
        };
      }),
    [points, search, role, t],
  );

  function renderRow({title, type, pointIds}: Row) {
    const isChecked = pointIds.every(id => selectedIds.has(id));
    return (
      <ListRow
        title={title}
        leading={
          type ? (
            <IconBadge icon={type === 'door' ? 'door' : 'elevator'} />
          ) : (
            <IconBadge icon="checklist" tone="neutral" />
          )
        }
        toggle={{role, isChecked}}
        onPress={() => onToggle(pointIds, !isChecked)}
      />
    );
  }

  return (
    <SearchableList
      searchLabel={searchLabel}
      filters={filters}
      search={search}
      onChangeSearch={setSearch}
      sections={sections}
      renderRow={renderRow}
    />
  );
}

function createPointRow(point: AccessPoint): Row {
  return {
    id: point.id,
    title: getAccessPointName(point),
    type: point.type,
    pointIds: [point.id],
  };
}
