import type {ComponentProps} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsNarrowWindow} from '../../hooks/useLayout';
import {spacing} from '../../theme';
import {Button} from './Button';

type Action = Pick<ComponentProps<typeof Button>, 'label' | 'icon' | 'onPress'>;

/** Secondary buttons that share a line, and wrap when their labels need more. A false element is left out. */
export function ButtonRow({
  actions,
  isDisabled,
}: {
  actions: (Action | false)[];
  isDisabled: boolean;
}) {
  const isNarrow = useIsNarrowWindow();
  return (
    <View style={styles.row}>
      {actions.map(
        action =>
          action && (
            <Button
              key={action.label}
              {...action}
              icon={isNarrow ? undefined : action.icon}
              variant="secondary"
              isCompact
              isDisabled={isDisabled}
              style={styles.button}
            />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  button: {flexGrow: 1, minHeight: 46, paddingHorizontal: spacing.md},
});
