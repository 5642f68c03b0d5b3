import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../i18n/useFormatter';
import {
  getToneTextColor,
  getToneTint,
  radii,
  sizes,
  type Tone,
} from '../../theme';
import {AppText} from '../common';

type Props = {date: string; tone: Tone; caption: 'weekday' | 'month'};

export function DateBadge({date, tone, caption}: Props) {
  const {formatDatePattern} = useFormatter();
  const textProps = {
    color: getToneTextColor(tone),
    numberOfLines: 1,
    maxFontSizeMultiplier: 1.1,
  };
  return (
    <View style={[styles.badge, {backgroundColor: getToneTint(tone)}]}>
      <AppText {...textProps} variant="tabLabel" style={styles.caption}>
        {formatDatePattern(date, caption === 'weekday' ? 'EEE' : 'MMM').replace(
          '.',
          '',
        )}
      </AppText>
      <AppText {...textProps} variant="bodyStrong" style={styles.day}>
        {Number(date.slice(8))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: sizes.rowIcon,
    height: sizes.rowIcon,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
  caption: {fontSize: 10, lineHeight: 12, textTransform: 'uppercase'},
  day: {lineHeight: 18},
});
