import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {AuditFilter} from './auditModel';
import {useAuditOperators} from '../../queries/audit';
import {listKeys} from '../../utils/records';
import {
  Chip,
  ChipRow,
  DateRangeSheet,
  FilterChip,
  OptionSheet,
  SearchField,
} from '../common';
import {useDescribeRange} from '../common/useDescribeRange';
import {FixedContent} from '../layout';
import {ICON_BY_AUDIT_AREA} from './presentation';

const AUDIT_AREAS = listKeys(ICON_BY_AUDIT_AREA);

type FilterName = 'operator' | 'area' | 'time';

type Props = {filter: AuditFilter; onChange: (filter: AuditFilter) => void};

export function AuditFilterBar({filter, onChange}: Props) {
  const {t} = useTranslation();
  const describeRange = useDescribeRange();
  const operators = useAuditOperators();
  const [openSheet, setOpenSheet] = useState<FilterName>();
  const closeSheet = () => setOpenSheet(undefined);

  function renderFilterChip(name: FilterName, valueText: string | undefined) {
    return (
      <FilterChip
        label={t(`audit.filters.${name}`)}
        valueText={valueText}
        onPress={() => {
          setOpenSheet(name);
          if (name === 'operator' && operators.isError) {
            operators.refetch();
          }
        }}
      />
    );
  }

  return (
    <FixedContent>
      <SearchField
        label={t('audit.search')}
        value={filter.search ?? ''}
        onChangeText={search => onChange({...filter, search})}
      />
      <ChipRow isLastChipSelected={filter.range !== undefined}>
        <Chip
          label={t('common.all')}
          isSelected={!Object.values(filter).some(Boolean)}
          onPress={() => onChange({})}
        />
        {renderFilterChip(
          'operator',
          operators.data?.find(({id}) => id === filter.operatorId)?.displayName,
        )}
        {renderFilterChip(
          'area',
          filter.area && t(`audit.areas.${filter.area}`),
        )}
        {renderFilterChip('time', filter.range && describeRange(filter.range))}
      </ChipRow>
      <OptionSheet
        isVisible={openSheet === 'operator'}
        onClose={closeSheet}
        title={t('audit.filters.operator')}
        message={
          operators.isError ? t('audit.filters.operatorsFailed') : undefined
        }
        options={[
          {value: null, title: t('audit.filters.allOperators')},
          ...(operators.data ?? []).map(({id, displayName, username}) => ({
            value: id,
            title: displayName,
            subtitle: username,
          })),
        ]}
        value={filter.operatorId ?? null}
        onChange={operatorId =>
          onChange({...filter, operatorId: operatorId ?? undefined})
        }
      />
      <OptionSheet
        isVisible={openSheet === 'area'}
        onClose={closeSheet}
        title={t('audit.filters.area')}
        options={[
          {value: null, title: t('audit.filters.allAreas')},
          ...AUDIT_AREAS.map(value => ({
            value,
            title: t(`audit.areas.${value}`),
          })),
        ]}
        value={filter.area ?? null}
        onChange={area => onChange({...filter, area: area ?? undefined})}
      />
      <DateRangeSheet
        title={t('audit.filters.time')}
        applyLabel={t('audit.filters.apply')}
        clearLabel={t('audit.filters.anyTime')}
        isVisible={openSheet === 'time'}
        onClose={closeSheet}
        value={filter.range}
        onChange={range => onChange({...filter, range})}
      />
    </FixedContent>
  );
}
