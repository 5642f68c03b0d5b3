import type {PropsWithChildren} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {colors, radii, sizes, typography} from '../../theme';
import {AppText} from './AppText';
import {useInvalidFieldRef} from './fieldErrors';

export type FieldProps = {
  label: string;
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
};

/** A label above a control, with its error or hint below. */
export function Field({
  label,
  error,
  hint,
  style,
  children,
}: PropsWithChildren<FieldProps>) {
  const viewRef = useInvalidFieldRef(error);
  return (
    // A flattened view cannot be measured.
    <View ref={viewRef} collapsable={false} style={[styles.field, style]}>
      <AppText variant="label" color={colors.foregroundSecondary}>
        {label}
      </AppText>
      {children}
      <FieldNote error={error} hint={hint} />
    </View>
  );
}

export function FieldNote({error, hint}: Pick<FieldProps, 'error' | 'hint'>) {
  useAnnouncement(error);
  const note = error ?? hint;
  return note === undefined ? null : (
    <AppText
      variant={error ? 'label' : 'secondary'}
      color={error ? colors.statusCritical : colors.foregroundTertiary}
    >
      {note}
    </AppText>
  );
}

/** The box and text that every input-like control shares. */
export const inputStyles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceLow,
  },
  focused: {borderColor: colors.primary},
  invalid: {borderColor: colors.statusCritical},
  // No lineHeight: it misaligns the text of a single-line input on iOS.
  text: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 14,
    paddingVertical: 0,
    color: colors.foreground,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

const styles = StyleSheet.create({
  field: {gap: 6},
});
