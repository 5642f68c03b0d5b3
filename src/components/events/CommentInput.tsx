import {useTranslation} from 'react-i18next';
import {MAX_COMMENT_LENGTH} from '../../domain/event';
import {Chip, ChipGroup, TextField} from '../common';

const QUICK_PHRASES = [
  'falseAlarm',
  'guardDispatched',
  'maintenance',
  'checked',
] as const;

type Props = {
  label: string;
  hint?: string;
  value: string;
  onChange: (comment: string) => void;
};

export function CommentInput({label, hint, value, onChange}: Props) {
  const {t} = useTranslation();
  const phrases = QUICK_PHRASES.map(key => t(`events.sheet.phrases.${key}`));

  /** A phrase replaces another phrase, and is appended to typed text. */
  function selectPhrase(phrase: string) {
    if (value === phrase) {
      onChange('');
    } else if (value.trim() === '' || phrases.some(other => other === value)) {
      onChange(phrase);
    } else {
      onChange(`${value.trimEnd()} ${phrase}`.slice(0, MAX_COMMENT_LENGTH));
    }
  }

  return (
    <>
      <ChipGroup>
        {phrases.map(phrase => (
          <Chip
            key={phrase}
            label={phrase}
            isSelected={value === phrase}
            onPress={() => selectPhrase(phrase)}
          />
        ))}
      </ChipGroup>
      <TextField
        label={label}
        hint={hint}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_COMMENT_LENGTH}
        multiline
      />
    </>
  );
}
