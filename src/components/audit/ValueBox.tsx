import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTextColumnStyle} from '../../hooks/useLayout';
import {
  getToneTextColor,
  getToneTint,
  radii,
  spacing,
  type Tone,
} from '../../theme';
import {AppText, Button} from '../common';

/** A level can have 2,000 entries. */
const INITIAL_LINE_COUNT = 10;
const LINE_COUNT_STEP = 100;

type Props = {label?: string; tone: Tone; lines: string[]};

/** A value or the items of a list. Renders nothing without `lines`. */
export function ValueBox({label, tone, lines}: Props) {
  const {t} = useTranslation();
  const columnStyle = useTextColumnStyle();
  const [lineLimit, setLineLimit] = useState(INITIAL_LINE_COUNT);
  const hiddenRowCount = lines.length - lineLimit;

  if (lines.length === 0) {
    return null;
  }
  return (
    <View
      style={[
        styles.box,
        columnStyle,
        {backgroundColor: getToneTint(tone, 0.1)},
      ]}
    >
      <View accessible style={styles.lines}>
        {label !== undefined && (
          <AppText variant="captionStrong" color={getToneTextColor(tone)}>
            {label}
          </AppText>
        )}
        {lines.slice(0, lineLimit).map((line, index) => (
          <AppText key={index}>{line}</AppText>
        ))}
      </View>
      {hiddenRowCount > 0 && (
        <Button
          label={t('levels.showMore', {hiddenRowCount})}
          variant="secondary"
          isCompact
          onPress={() => setLineLimit(lineLimit + LINE_COUNT_STEP)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
  },
  lines: {gap: spacing.xs},
});
