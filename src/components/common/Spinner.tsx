import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {colors} from '../../theme';

export function Spinner({
  color = colors.primary,
  size = 'small',
}: {
  color?: string;
  size?: 'small' | 'large';
}) {
  const {t} = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={color}
      size={size}
    />
  );
}
