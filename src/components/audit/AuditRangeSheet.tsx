import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getPresetRange, type DateRange} from '../../domain/dateRange';
import {useFormatter} from '../../i18n/useFormatter';
import {BottomSheet, Button, ButtonStack, DateRangeField} from '../common';

type Props = {
  isVisible: boolean;
  onClose: () => void;
  value: DateRange | undefined;
  onChange: (range: DateRange | undefined) => void;
};

export function AuditRangeSheet({isVisible, onClose, value, onChange}: Props) {
  const {t} = useTranslation();
  const {getLocalDate} = useFormatter();
  const [editedRange, setEditedRange] = useState<DateRange>();
  const range = editedRange ?? value ?? getPresetRange('today', getLocalDate());
  const isReversed = range.to < range.from;

  function applyRange(nextRange: DateRange | undefined) {
    onChange(nextRange);
    onClose();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      onHidden={() => setEditedRange(undefined)}
      title={t('audit.filters.time')}
      footer={
        <ButtonStack>
          <Button
            label={t('audit.filters.apply')}
            isDisabled={isReversed}
            onPress={() => applyRange(range)}
          />
          <Button
            label={t('audit.filters.anyTime')}
            variant="secondary"
            onPress={() => applyRange(undefined)}
          />
        </ButtonStack>
      }
    >
      <DateRangeField
        value={range}
        onChange={setEditedRange}
        error={isReversed ? t('dateRange.endBeforeStart') : undefined}
      />
    </BottomSheet>
  );
}
