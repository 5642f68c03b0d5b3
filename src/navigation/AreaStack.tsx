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
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {StyleSheet} from 'react-native';
import {DiscardPromptProvider} from '../components/common';
import {ListPaneContext} from '../components/common/listPaneContext';
import {useIsTablet, useIsWideLayout} from '../hooks/useLayout';
import {colors} from '../theme';
import {AreaContext, type AreaState} from './areaContext';
import {AreaPanes} from './AreaPanes';
import {isPhoneTab} from './areas';
import {renderDetailScreens, Stack} from './detailScreens';
import {isFullScreenName, isSameRoute} from './routes';

type Props = PropsWithChildren<{
  /** Makes `children` a list pane in the wide layout, and fills the detail pane while the list has rows and none is selected. */
  emptyDetail?: ReactNode;
  /** For an area whose first screen is a form: the list that the wide layout shows beside the stack. */
  sidePane?: ReactNode;
  /** Gives the list the larger pane of the wide layout, except beside an editor or a video. */
  isListPaneWide?: boolean;
}>;

/**
 * The stack of one area, with `children` as its first screen. A rotation remounts nothing. A
 * phone-sized window that grows to the wide layout, as out of Split View, remounts a list once,
 * so the component that renders AreaStack holds the list's search text and filters.
 */
export function AreaStack({
  emptyDetail,
  sidePane,
  isListPaneWide = false,
  children,
}: Props) {
  const isWide = useIsWideLayout();
  // A phone keeps its list in the native stack, for the platform's transitions.
  const [canBeWide, setCanBeWide] = useState(useIsTablet());
  if (isWide && !canBeWide) {
    setCanBeWide(true);
  }
  const hasListPane = canBeWide && emptyDetail !== undefined;
  const [hasRows, setHasRows] = useState(false);
  const listPane = hasListPane ? (
    <ListPaneContext value={setHasRows}>{children}</ListPaneContext>
  ) : (
    isWide && sidePane
  );
  const areaName = useRoute().name;

  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        contentStyle: styles.screen,
        animation: isWide ? 'none' : 'default',
        // On iOS 26 the default goes back on any drag to the right, also on a slider or the crop square.
        fullScreenGestureEnabled: false,
      }}
      layout={layoutProps => (
        <AreaLayout
          {...layoutProps}
          listPane={listPane}
          isWide={isWide}
          isListPaneWide={isListPaneWide}
          isTopLevel={isWide || isPhoneTab(areaName)}
        />
      )}
    >
      <Stack.Screen
        name="AreaRoot"
        options={hasListPane ? {contentStyle: undefined} : undefined}
      >
        {() => (hasListPane ? isWide && hasRows && emptyDetail : children)}
      </Stack.Screen>
      {renderDetailScreens()}
    </Stack.Navigator>
  );
}

type AreaLayoutProps = PropsWithChildren<{
  state: StackNavigationState<ParamListBase>;
  navigation: NavigationHelpers<ParamListBase>;
  listPane: ReactNode;
  isWide: boolean;
  isListPaneWide: boolean;
  isTopLevel: boolean;
}>;

function AreaLayout({
  state,
  navigation,
  listPane,
  isWide,
  isListPaneWide,
  isTopLevel,
  children,
}: AreaLayoutProps) {
  // The navigator's layout callback types its routes loosely.
  const selectedRoute = (
    listPane && isWide ? state.routes[1] : undefined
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
        <AreaPanes
          listPane={listPane}
          isWide={isWide}
          isListPaneWide={
            isListPaneWide && !isFullScreenName(state.routes.at(-1)?.name)
          }
          hasDetail={state.routes.length > 1}
        >
          {children}
        </AreaPanes>
      </DiscardPromptProvider>
    </AreaContext>
  );
}

const styles = StyleSheet.create({
  screen: {backgroundColor: colors.background},
});
