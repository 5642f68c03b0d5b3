import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../theme';
import {joinDetails} from '../../utils/text';
import {
  AppText,
  IconBadge,
  SkeletonBlock,
  StatusPill,
  Touchable,
} from '../common';
import type {IconName} from '../icons';
import type {TaskFigure} from './taskFigures';

type Props = {
  title: string;
  icon: IconName;
  figure: TaskFigure | undefined;
  isLoading: boolean;
  onPress: () => void;
};

export function TaskTile({title, icon, figure, isLoading, onPress}: Props) {
  const {t} = useTranslation();
  const attentionCount = figure?.attentionCount ?? 0;
  return (
    <Touchable
      aria-label={joinDetails(
        title,
        figure?.text,
        attentionCount > 0 && t('home.attentionCount', {count: attentionCount}),
      )}
      onPress={() => onPress()}
      style={styles.tile}
      pressedStyle={styles.pressed}
    >
      <View style={styles.badges}>
        <IconBadge icon={icon} size={36} />
        {attentionCount > 0 && (
          <StatusPill tone="critical" label={String(attentionCount)} />
        )}
      </View>
      <AppText variant="bodyStrong">{title}</AppText>
      <View style={styles.figure}>
        {figure ? (
          <AppText variant="secondary" color={colors.foregroundSecondary}>
            {figure.text}
          </AppText>
        ) : (
          isLoading && <SkeletonBlock width="60%" height={10} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surfaceLow,
  },
  pressed: {backgroundColor: colors.surfaceActive},
  badges: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    marginBottom: spacing.sm,
  },
  figure: {minHeight: 18, justifyContent: 'center'},
});
