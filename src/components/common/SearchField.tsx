import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from '../../hooks/useLayout';
import {colors} from '../../theme';
import {Icon} from '../icons';
import {AppTextInput} from './AppTextInput';
import {inputStyles} from './Field';
import {IconButton} from './IconButton';

const MAX_SEARCH_LENGTH = 100;

type Props = {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField({label, value, onChangeText}: Props) {
  const {t} = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  // A placeholder cannot wrap, and with large text `label` is wider than a phone.
  const placeholder = useIsLargeText() ? t('common.search') : label;
  return (
    <View
      style={[inputStyles.box, styles.box, isFocused && inputStyles.focused]}
    >
      <Icon name="search" size={18} color={colors.foregroundTertiary} />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
        style={[inputStyles.text, styles.text]}
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          icon="close"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {paddingLeft: 14, borderColor: colors.divider},
  text: {paddingHorizontal: 10},
});
