import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getPresetRange, type DateRange} from '../../domain/dateRange';
import {useFormatter} from '../../i18n/useFormatter';
import {BottomSheet} from './BottomSheet';
import {Button} from './Button';
import {ButtonStack} from './ButtonStack';
import {DateRangeField} from './DateRangeField';

type Props = {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  applyLabel: string;
  /** For the button that removes the range. */
  clearLabel: string;
  value: DateRange | undefined;
  onChange: (range: DateRange | undefined) => void;
};

export function DateRangeSheet({
  isVisible,
  onClose,
  title,
  applyLabel,
  clearLabel,
  value,
  onChange,
}: Props) {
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
      title={title}
      footer={
        <ButtonStack>
          <Button
            label={applyLabel}
            isDisabled={isReversed}
            onPress={() => applyRange(range)}
          />
          <Button
            label={clearLabel}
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
