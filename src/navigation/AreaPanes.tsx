import {ThemeProvider} from '@react-navigation/native';
import {useEffect, type PropsWithChildren, type ReactNode} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {PaneCoveredContext} from '../hooks/useIsOnScreen';
import {colors, sizes} from '../theme';
import {navigationTheme} from './navigationTheme';

const TRANSPARENT_THEME = {
  ...navigationTheme,
  colors: {...navigationTheme.colors, background: 'transparent'},
};

type Props = PropsWithChildren<{
  listPane: ReactNode;
  isWide: boolean;
  isListPaneWide: boolean;
  hasDetail: boolean;
}>;

/**
 * Shows `listPane` beside the stack in `children` or, unless `isWide`, under it, where the stack's empty
 * first screen is transparent. The two differ only in styles, so a rotation remounts neither pane.
 */
export function AreaPanes({
  listPane,
  isWide,
  isListPaneWide,
  hasDetail,
  children,
}: Props) {
  const isStacked = Boolean(listPane) && !isWide;
  const isListCovered = isStacked && hasDetail;
  const isStackEmpty = isStacked && !hasDetail;
  const [listStyle, stackStyle] =
    isListPaneWide && listPane
      ? [styles.fullPane, styles.sidePane]
      : [styles.sidePane, styles.fullPane];

  // The list stays in the window, so its search field would keep the focus.
  useEffect(() => {
    if (isListCovered) {
      Keyboard.dismiss();
    }
  }, [isListCovered]);

  return (
    <View style={styles.panes}>
      {listPane ? (
        <View
          aria-hidden={isListCovered}
          collapsable={false}
          style={isStacked ? styles.fullPane : [listStyle, styles.divider]}
        >
          <PaneCoveredContext value={isListCovered}>
            {listPane}
          </PaneCoveredContext>
        </View>
      ) : null}
      <View
        aria-hidden={isStackEmpty}
        collapsable={false}
        style={[
          isStacked ? StyleSheet.absoluteFill : stackStyle,
          isStackEmpty && styles.untouchable,
        ]}
      >
        <ThemeProvider value={isStacked ? TRANSPARENT_THEME : navigationTheme}>
          {children}
        </ThemeProvider>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: {flex: 1, flexDirection: 'row'},
  sidePane: {width: sizes.listPaneWidth},
  divider: {borderRightWidth: 1, borderColor: colors.divider},
  fullPane: {flex: 1},
  untouchable: {pointerEvents: 'none'},
});
