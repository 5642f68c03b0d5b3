import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  CARD_STATES,
  UNUSED_DAY_COUNTS,
  type CardFilter,
} from '../../domain/card';
import {EXPIRING_DAY_COUNT} from '../../generated/expiringCards';
import {useAccessLevels} from '../../queries/accessLevels';
import {useDepartments} from '../../queries/cardProfiles';
import {useIsPermitted} from '../../session/sessionScope';
import {Chip, ChipRow, FilterChip, OptionSheet, SearchField} from '../common';
import {FixedContent} from '../layout';
import {useLevelNames} from './useLevelNames';

type Props = {filter: CardFilter; onChange: (filter: CardFilter) => void};
type SheetName = 'state' | 'department' | 'level' | 'unused';

export function CardFilters({filter, onChange}: Props) {
  const {t} = useTranslation();
  return (
    <FixedContent>
      <SearchField
        label={t('cards.search')}
        value={filter.search ?? ''}
        onChangeText={search => onChange({...filter, search})}
      />
      {useIsPermitted('cards.view') && (
        <FilterChips filter={filter} onChange={onChange} />
      )}
    </FixedContent>
  );
}

function FilterChips({filter, onChange}: Props) {
  const {t} = useTranslation();
  const [sheetName, setSheetName] = useState<SheetName>();
  const departments = useDepartments({isEnabled: sheetName === 'department'});
  const levels = useAccessLevels().data ?? [];
  const getLevelName = useLevelNames();
  const {
    state,
    department,
    accessLevelId,
    expiresWithinDays,
    unusedForDays,
    isWithoutPhoto,
  } = filter;

  const updateFilter = (changes: CardFilter) =>
    onChange({...filter, ...changes});
  const formatUnused = (dayCount: number) =>
    t('cardProfile.usage.unused', {dayCount});
  const renderChip = (name: SheetName, valueText: string | undefined) => (
    <FilterChip
      label={t(`cardSelection.filters.${name}`)}
      valueText={valueText}
      onPress={() => setSheetName(name)}
    />
  );
  const getSheetProps = (name: SheetName) => ({
    isVisible: sheetName === name,
    title: t(`cardSelection.filters.${name}`),
    onClose: () => setSheetName(undefined),
  });
  const allOption = {value: null, title: t('common.all')};
  const departmentStatus = departments.isPending
    ? 'common.loading'
    : 'cardSelection.filters.noDepartments';

  return (
    <>
      <ChipRow isLastChipSelected={isWithoutPhoto}>
        {renderChip('state', state && t(`cards.states.${state}`))}
        {renderChip('department', department)}
        {renderChip('level', accessLevelId && getLevelName(accessLevelId))}
        <Chip
          label={t('cardSelection.filters.expiring')}
          isSelected={expiresWithinDays !== undefined}
          onPress={() =>
            updateFilter({
              expiresWithinDays: expiresWithinDays
                ? undefined
                : EXPIRING_DAY_COUNT,
            })
          }
        />
        {renderChip(
          'unused',
          unusedForDays ? formatUnused(unusedForDays) : undefined,
        )}
        <Chip
          label={t('cards.withoutPhoto')}
          leadingIcon="cameraOff"
          isSelected={isWithoutPhoto}
          onPress={() =>
            updateFilter({isWithoutPhoto: !isWithoutPhoto || undefined})
          }
        />
      </ChipRow>
      <OptionSheet
        {...getSheetProps('state')}
        options={[
          allOption,
          ...CARD_STATES.map(value => ({
            value,
            title: t(`cards.states.${value}`),
          })),
        ]}
        value={state ?? null}
        onChange={value => updateFilter({state: value ?? undefined})}
      />
      <OptionSheet
        {...getSheetProps('department')}
        message={
          departments.data?.length
            ? undefined
            : t(
                departments.isError
                  ? 'cardSelection.filters.departmentsFailed'
                  : departmentStatus,
              )
        }
        options={[
          allOption,
          ...(departments.data ?? []).map(value => ({value, title: value})),
        ]}
        value={department ?? null}
        onChange={value => updateFilter({department: value ?? undefined})}
      />
      <OptionSheet
        {...getSheetProps('level')}
        options={[
          allOption,
          ...levels.map(({id, name}) => ({value: id, title: name})),
        ]}
        value={accessLevelId ?? null}
        onChange={value => updateFilter({accessLevelId: value ?? undefined})}
      />
      <OptionSheet
        {...getSheetProps('unused')}
        options={[
          allOption,
          ...UNUSED_DAY_COUNTS.map(dayCount => ({
            value: String(dayCount),
            title: formatUnused(dayCount),
          })),
        ]}
        value={unusedForDays ? String(unusedForDays) : null}
        onChange={value =>
          updateFilter({unusedForDays: value ? Number(value) : undefined})
        }
      />
    </>
  );
}
