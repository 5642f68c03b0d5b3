import {useTranslation} from 'react-i18next';
import {TextField} from '../common';

const MAX_REASON_LENGTH = 200;

type Props = {value: string; onChange: (reason: string) => void};

export function SuspensionReasonField({value, onChange}: Props) {
  const {t} = useTranslation();
  return (
    <TextField
      label={t('cardProfile.reason')}
      value={value}
      maxLength={MAX_REASON_LENGTH}
      enterKeyHint="done"
      onChangeText={onChange}
    />
  );
}
