import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {AppText, IconButton} from '../common';

type Props = {
  title: string;
  isLarge?: boolean;
  onBack?: () => void;
  backIcon?: 'chevronLeft' | 'close';
  actions?: ReactNode;
};

export function ScreenHeader({
  title,
  isLarge,
  onBack,
  backIcon = 'chevronLeft',
  actions,
}: Props) {
  const {t} = useTranslation();
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton
          icon={backIcon}
          label={t(backIcon === 'close' ? 'common.close' : 'common.back')}
          onPress={onBack}
        />
      )}
      <AppText
        role="heading"
        variant={isLarge ? 'title' : 'heading'}
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </AppText>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  title: {flex: 1},
});
