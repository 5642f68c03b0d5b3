import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useIsTablet} from '../../hooks/useLayout';
import {colors, sizes, spacing} from '../../theme';
import {AppText, IconButton} from '../common';
import {Logo} from '../icons';
import {ScrollContent} from './Content';
import {ScreenColumn} from './Screen';

/** In a lower window, a stacked heading would push the Sign in button out of view. */
const MIN_STACKED_HEADING_HEIGHT = 700;

type Props = PropsWithChildren<{
  title: string;
  subtitle: string;
  onBack?: () => void;
}>;

/** The frame of the screens that show before a session is open. */
export function WelcomeLayout({title, subtitle, onBack, children}: Props) {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  const isInline = height < MIN_STACKED_HEADING_HEIGHT;
  const paddingTop = useIsTablet() ? height / 8 : spacing.md;

  return (
    <ScreenColumn maxWidth={sizes.sheetMaxWidth}>
      <ScrollContent>
        <View
          style={[
            styles.heading,
            isInline && styles.inlineHeading,
            {paddingTop},
          ]}
        >
          {(onBack || !isInline) && (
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
          {!(isInline && onBack) && (
            <Logo size={isInline ? sizes.touchTarget : 56} />
          )}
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
  inlineHeading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingBottom: 0,
  },
  backButton: {height: sizes.touchTarget},
  text: {flexShrink: 1, gap: spacing.xs},
});
