import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import type {Area} from '../../navigation/areas';
import {useUnacknowledgedAlarmCount} from '../../queries/dashboard';
import {colors, radii, spacing} from '../../theme';
import {joinDetails} from '../../utils/text';
import {AppText, Touchable} from '../common';
import {Icon} from '../icons';

const MAX_SHOWN_COUNT = 99;

type Props = Pick<BottomTabBarProps, 'state' | 'navigation'> & {
  area: Area;
  isSelected: boolean;
  style?: StyleProp<ViewStyle>;
};

/** One entry of the tab bar or the rail. */
export function AreaButton({
  area,
  isSelected,
  state,
  navigation,
  style,
}: Props) {
  const {t} = useTranslation();
  const alarmCount = useUnacknowledgedAlarmCount();
  const badgeCount = area.name === 'Events' ? alarmCount : 0;
  const label = t(`areas.${area.name}`);
  const color = isSelected
    ? colors.onPrimaryContainer
    : colors.foregroundTertiary;

  function openArea() {
    // A stack returns to its first screen when it receives tabPress while focused.
    const target = state.routes.find(route => route.name === area.name)?.key;
    navigation.emit({type: 'tabPress', target, canPreventDefault: true});
    if (state.routes[state.index]?.key !== target) {
      navigation.navigate(area.name);
    }
  }

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={joinDetails(
        label,
        badgeCount > 0 && t('home.alarmCount', {count: badgeCount}),
      )}
      onPress={openArea}
      style={[styles.button, isSelected && styles.selected, style]}
    >
      <View>
        <Icon name={area.icon} size={22} color={color} />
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
        {label}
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
