import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDescribeRange} from '../common/useDescribeRange';
import type {AccessHolderFilter} from '../../queries/history';
import {
  AppText,
  Chip,
  ChipRow,
  DateRangeSheet,
  FilterChip,
  SearchField,
} from '../common';
import {FixedContent} from '../layout';

type Props = {
  accessPointName: string | undefined;
  filter: AccessHolderFilter;
  onChange: (filter: AccessHolderFilter) => void;
};

export function AccessHolderFilters({
  accessPointName,
  filter,
  onChange,
}: Props) {
  const {t} = useTranslation();
  const describeRange = useDescribeRange();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {search, range} = filter;
  return (
    <FixedContent>
      <AppText variant="bodyStrong" numberOfLines={2}>
        {accessPointName}
      </AppText>
      <SearchField
        label={t('cards.search')}
        value={search}
        onChangeText={text => onChange({range, search: text})}
      />
      <ChipRow>
        <Chip
          label={t('accessHolders.now')}
          isSelected={!range}
          onPress={() => onChange({search})}
        />
        <FilterChip
          label={t('accessHolders.period')}
          valueText={range && describeRange(range)}
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipRow>
      <DateRangeSheet
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('accessHolders.period')}
        applyLabel={t('accessHolders.applyPeriod')}
        clearLabel={t('accessHolders.showNow')}
        value={range}
        onChange={nextRange => onChange({search, range: nextRange})}
      />
    </FixedContent>
  );
}
