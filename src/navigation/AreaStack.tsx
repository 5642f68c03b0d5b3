import {
  CommonActions,
  useRoute,
  type NavigationHelpers,
  type ParamListBase,
  type StackNavigationState,
} from '@react-navigation/native';
import {
  useCallback,
  useMemo,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {DiscardPromptProvider} from '../components/common';
import {useIsWideLayout} from '../hooks/useLayout';
import {colors, sizes} from '../theme';
import {AreaContext, type AreaState} from './areaContext';
import {isPhoneTab} from './areas';
import {renderDetailScreens, Stack} from './detailScreens';
import {isSameRoute} from './routes';

type Props = PropsWithChildren<{
  /** Makes `children` a list pane in the wide layout, and fills the detail pane while nothing is selected. */
  emptyDetail?: ReactNode;
}>;

/**
 * The stack of one area, with `children` as its first screen. A rotation between the
 * two layouts keeps the details mounted but remounts `children`, so the component
 * that renders AreaStack holds the list's search text and filters.
 */
export function AreaStack({emptyDetail, children}: Props) {
  const isWide = useIsWideLayout();
  const isSplit = isWide && emptyDetail !== undefined;
  const areaName = useRoute().name;

  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        animation: isWide ? 'none' : 'default',
        // On iOS 26 the default goes back on any drag to the right, also on a slider or the crop square.
        fullScreenGestureEnabled: false,
      }}
      layout={layoutProps => (
        <AreaLayout
          {...layoutProps}
          listPane={isSplit ? children : null}
          isTopLevel={isWide || isPhoneTab(areaName)}
        />
      )}
    >
      <Stack.Screen name="AreaRoot">
        {() => (isSplit ? emptyDetail : children)}
      </Stack.Screen>
      {renderDetailScreens()}
    </Stack.Navigator>
  );
}

type AreaLayoutProps = PropsWithChildren<{
  state: StackNavigationState<ParamListBase>;
  navigation: NavigationHelpers<ParamListBase>;
  listPane: ReactNode;
  isTopLevel: boolean;
}>;

function AreaLayout({
  state,
  navigation,
  listPane,
  isTopLevel,
  children,
}: AreaLayoutProps) {
  // The navigator's layout callback types its routes loosely.
  const selectedRoute = (
    listPane ? state.routes[1] : undefined
  ) as AreaState['selectedRoute'];
  const openDetail: AreaState['openDetail'] = useCallback(
    route => {
      const {routes} = navigation.getState();
      const isAlreadyOpen =
        routes[1] !== undefined && isSameRoute(routes[1], route);
      const nextRoutes = isAlreadyOpen
        ? routes.slice(0, 2)
        : [...routes.slice(0, 1), route];
      navigation.dispatch(
        CommonActions.reset({
          index: 1,
          routes: nextRoutes.map(nextRoute => ({
            ...nextRoute,
            state: undefined,
          })),
        }),
      );
    },
    [navigation],
  );
  const areaState = useMemo(
    () => ({isTopLevel, selectedRoute, openDetail}),
    [isTopLevel, selectedRoute, openDetail],
  );

  return (
    <AreaContext value={areaState}>
      <DiscardPromptProvider>
        <View style={styles.panes}>
          {listPane ? <View style={styles.listPane}>{listPane}</View> : null}
          <View style={styles.stackPane}>{children}</View>
        </View>
      </DiscardPromptProvider>
    </AreaContext>
  );
}

const styles = StyleSheet.create({
  panes: {flex: 1, flexDirection: 'row'},
  listPane: {
    width: sizes.listPaneWidth,
    borderRightWidth: 1,
    borderColor: colors.divider,
  },
  stackPane: {flex: 1},
});
