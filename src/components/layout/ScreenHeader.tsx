import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsNarrowWindow, useIsShortWindow} from '../../hooks/useLayout';
import {spacing} from '../../theme';
import {AppText, IconButton} from '../common';

/** A longer title takes more than two lines of a narrow header. */
const MAX_REGULAR_TITLE_LENGTH = 30;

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
  const isCompact =
    useIsNarrowWindow() && title.length > MAX_REGULAR_TITLE_LENGTH;
  const regularVariant = isLarge ? 'title' : 'heading';
  return (
    <HeaderRow>
      {onBack && (
        <IconButton
          icon={backIcon}
          label={t(backIcon === 'close' ? 'common.close' : 'common.back')}
          onPress={onBack}
        />
      )}
      <AppText
        role="heading"
        variant={isCompact ? 'bodyStrong' : regularVariant}
        numberOfLines={5}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </AppText>
      {actions}
    </HeaderRow>
  );
}

export function HeaderRow({children}: PropsWithChildren) {
  const isShort = useIsShortWindow();
  return (
    <View style={[styles.header, isShort && styles.shortHeader]}>
      {children}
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
  shortHeader: {minHeight: 56, paddingVertical: 6},
  title: {flex: 1, minWidth: 0},
});
