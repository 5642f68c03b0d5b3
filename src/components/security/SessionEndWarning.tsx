import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {SessionDeadline} from '../../domain/sessionDeadline';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {colors, radii, spacing} from '../../theme';
import {
  AppText,
  Button,
  IconBadge,
  NoticeSlot,
  UnsavedInputWarning,
} from '../common';
import {WindowOverlay} from '../layout';

type Props = {
  reason: SessionDeadline['reason'];
  remainingSeconds: number;
  onContinue: () => void;
  onEnd: () => void;
};

export function SessionEndWarning({
  reason,
  remainingSeconds,
  onContinue,
  onEnd,
}: Props) {
  const {t} = useTranslation();
  const text = t(`security.endWarning.${reason}`, {returnObjects: true});
  useAnnouncement(text.title);

  return (
    <WindowOverlay label={text.title} onBack={onContinue}>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.backdrop}
        contentContainerStyle={styles.dialogArea}
      >
        <NoticeSlot isModal />
        <View style={styles.dialog}>
          <View style={styles.summary}>
            <IconBadge icon="timer" tone="warning" size={56} />
            <AppText role="heading" variant="heading" isCentered>
              {text.title}
            </AppText>
            <AppText
              role="timer"
              variant="bodyStrong"
              color={colors.statusWarning}
              isCentered
              isTabular
            >
              {t('security.endWarning.countdown', {count: remainingSeconds})}
            </AppText>
            <AppText color={colors.foregroundSecondary} isCentered>
              {text.message}
            </AppText>
          </View>
          {reason === 'inactive' && <UnsavedInputWarning />}
          <Button label={text.continueLabel} onPress={onContinue} />
          <Button label={text.endLabel} variant="secondary" onPress={onEnd} />
        </View>
      </ScrollView>
    </WindowOverlay>
  );
}

const styles = StyleSheet.create({
  backdrop: {flex: 1, backgroundColor: `${colors.backdrop}b3`},
  dialogArea: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceHigh,
  },
  summary: {alignItems: 'center', gap: spacing.md, padding: spacing.sm},
});
