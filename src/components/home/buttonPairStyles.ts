import {StyleSheet} from 'react-native';
import {spacing} from '../../theme';

/** Two equally wide buttons, which wrap when a label needs more than half of the row. */
export const buttonPairStyles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  button: {flexGrow: 1, minWidth: '48%'},
});
