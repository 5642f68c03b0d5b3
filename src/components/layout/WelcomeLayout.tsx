import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useIsShortWindow, useIsTablet} from '../../hooks/useLayout';
import {colors, sizes, spacing} from '../../theme';
import {AppText, IconButton} from '../common';
import {Logo} from '../icons';
import {ScrollContent} from './Content';
import {ScreenColumn} from './Screen';

type Props = PropsWithChildren<{
  title: string;
  subtitle: string;
  onBack?: () => void;
}>;

/** The frame of the screens that show before a session is open. */
export function WelcomeLayout({title, subtitle, onBack, children}: Props) {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  const isShort = useIsShortWindow();
  const paddingTop = useIsTablet() ? height / 8 : spacing.md;

  return (
    <ScreenColumn maxWidth={sizes.sheetMaxWidth}>
      <ScrollContent>
        <View
          style={[styles.heading, isShort && styles.shortHeading, {paddingTop}]}
        >
          {(onBack || !isShort) && (
            <View style={styles.backButton}>
              {onBack && (
                <IconButton
                  icon="chevronLeft"
                  label={t('common.back')}
                  onPress={onBack}
                />
              )}
            </View>
          )}
          <Logo size={isShort ? sizes.touchTarget : 56} />
          <View style={styles.text}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            <AppText color={colors.foregroundSecondary}>{subtitle}</AppText>
          </View>
        </View>
        {children}
      </ScrollContent>
    </ScreenColumn>
  );
}

const styles = StyleSheet.create({
  heading: {gap: 20, paddingBottom: spacing.md},
  shortHeading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingBottom: 0,
  },
  backButton: {height: sizes.touchTarget},
  text: {flexShrink: 1, gap: spacing.xs},
});
