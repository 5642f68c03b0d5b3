import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import type {Area} from '../../navigation/areas';
import type {AreaName} from '../../navigation/routes';
import {useUnacknowledgedAlarmCount} from '../../queries/dashboard';
import {colors, radii, spacing} from '../../theme';
import {joinDetails} from '../../utils/text';
import {AppText, Touchable} from '../common';
import {Icon, type IconName} from '../icons';

const MAX_SHOWN_COUNT = 99;

type TabState = Pick<BottomTabBarProps, 'state' | 'navigation'>;

type TabButtonProps = {
  label: string;
  /** Shown in place of a `label` that is wider than the button. */
  shortLabel?: string;
  icon: IconName;
  isSelected: boolean;
  /** The number of unacknowledged alarms. */
  badgeCount?: number;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

export function pressAreaTab({state, navigation}: TabState, name: AreaName) {
  // A stack returns to its first screen when it receives tabPress while focused.
  const target = state.routes.find(route => route.name === name)?.key;
  navigation.emit({type: 'tabPress', target, canPreventDefault: true});
  if (state.routes[state.index]?.key !== target) {
    navigation.navigate(name);
  }
}

/** An area's entry in the tab bar or the rail. */
export function AreaButton({
  area,
  state,
  navigation,
  ...buttonProps
}: TabState & Pick<TabButtonProps, 'isSelected' | 'style'> & {area: Area}) {
  const {t} = useTranslation();
  const shortLabels: Partial<Record<AreaName, string>> = t('home.railLabels', {
    returnObjects: true,
  });
  const alarmCount = useUnacknowledgedAlarmCount();
  return (
    <TabButton
      {...buttonProps}
      label={t(`areas.${area.name}`)}
      shortLabel={shortLabels[area.name]}
      icon={area.icon}
      badgeCount={area.name === 'Events' ? alarmCount : 0}
      onPress={() => pressAreaTab({state, navigation}, area.name)}
    />
  );
}

export function TabButton({
  label,
  shortLabel = label,
  icon,
  isSelected,
  badgeCount = 0,
  onPress,
  style,
}: TabButtonProps) {
  const {t} = useTranslation();
  const color = isSelected
    ? colors.onPrimaryContainer
    : colors.foregroundTertiary;

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={joinDetails(
        label,
        badgeCount > 0 && t('home.alarmCount', {count: badgeCount}),
      )}
      onPress={onPress}
      style={[styles.button, isSelected && styles.selected, style]}
    >
      <View>
        <Icon name={icon} size={22} color={color} />
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <AppText
              variant="tabLabel"
              color={colors.onFill}
              maxFontSizeMultiplier={1}
            >
              {badgeCount > MAX_SHOWN_COUNT
                ? `${MAX_SHOWN_COUNT}+`
                : badgeCount}
            </AppText>
          </View>
        )}
      </View>
      <AppText
        variant="tabLabel"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {shortLabel}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: radii.button,
  },
  selected: {backgroundColor: colors.primaryContainer},
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    left: 15,
    minWidth: 17,
    height: 17,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.criticalFill,
  },
});
