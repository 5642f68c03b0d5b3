import {format} from 'date-fns/format';
import {parse} from 'date-fns/parse';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmationSheet} from '../../src/components/common';
import type {DatePickerProps} from '../../src/services/device';
import {colors, fonts, radii, spacing} from '../../src/theme';

export function DatePicker({
  mode,
  value,
  title,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const {t} = useTranslation();
  const pattern = mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm';
  const [text, setText] = useState(format(value, pattern));

  return (
    <ConfirmationSheet
      isVisible
      title={title}
      confirmLabel={t('common.done')}
      isConfirmDisabled={text === ''}
      onConfirm={() => onConfirm(parse(text, pattern, value))}
      onClose={onCancel}
    >
      <input
        type={mode}
        data-testid="date-picker"
        aria-label={title}
        value={text}
        onChange={event => setText(event.target.value)}
        style={inputStyle}
      />
    </ConfirmationSheet>
  );
}

const inputStyle = {
  padding: spacing.md,
  border: `1px solid ${colors.outline}`,
  borderRadius: radii.input,
  background: colors.surfaceLow,
  color: colors.foreground,
  font: `17px ${fonts.regular}`,
};
