import {useTranslation} from 'react-i18next';
import {
  DOOR_FILTERS,
  filterDoors,
  type Door,
  type DoorFilter,
} from '../../domain/doors';
import {Chip, ChipRow} from '../common';
import {SiteChip} from '../sites';

type Props = {
  doors: Door[];
  value: DoorFilter;
  onChange: (filter: DoorFilter) => void;
};

export function DoorFilters({doors, value, onChange}: Props) {
  const {t} = useTranslation();
  return (
    <ChipRow isLastChipSelected={value === DOOR_FILTERS.at(-1)}>
      <SiteChip />
      {DOOR_FILTERS.map(filter => (
        <Chip
          key={filter}
          label={t(`doors.filters.${filter}`, {
            doorCount: filterDoors(doors, filter).length,
          })}
          isSelected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </ChipRow>
  );
}
