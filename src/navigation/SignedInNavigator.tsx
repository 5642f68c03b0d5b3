import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {AlertHost} from '../components/alerts';
import {NavigationRail, TabBar} from '../components/layout';
import {LockdownBanner} from '../components/lockdown';
import {useRestoredDraft} from '../hooks/useDraft';
import {useIsShortWindow, useIsWideLayout} from '../hooks/useLayout';
import {useStores} from '../stores';
import {sizes} from '../theme';
import {COMPONENT_BY_AREA_NAME} from './areaComponents';
import {usePermittedAreas} from './areas';
import {navigationTheme} from './navigationTheme';
import {isAreaFullScreen, type AreaParamList} from './routes';

const Tabs = createBottomTabNavigator<AreaParamList>();

export function SignedInNavigator() {
  const isWide = useIsWideLayout();
  const isShort = useIsShortWindow();
  const areas = usePermittedAreas();
  const {setOpenDraft} = useStores().drafts.getState();
  const restoredState = useRestoredDraft('navigationState');
  const navigationRef = useNavigationContainerRef();

  function storeNavigationState() {
    setOpenDraft('navigationState', navigationRef.getRootState());
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{enabled: false}}
      initialState={restoredState}
      onReady={storeNavigationState}
      onStateChange={storeNavigationState}
    >
      {/* A horizontal tab bar pads the bottom edge itself. */}
      <SafeAreaView
        edges={isWide || isShort ? undefined : ['top', 'left', 'right']}
        style={styles.safeArea}
      >
        <LockdownBanner />
        <Tabs.Navigator
          tabBar={isWide ? renderNavigationRail : renderTabBar}
          safeAreaInsets={{top: 0, right: 0, bottom: 0, left: 0}}
          screenOptions={({route}) => ({
            headerShown: false,
            // getRootState omits the stack of a tab that has not mounted, so a second expiry would close its editor.
            lazy: !restoredState?.routes.some(
              ({name, state}) => name === route.name && state,
            ),
            // A change of tabBarPosition reinserts the native screens, which resets their scroll offsets.
            // The rail and a rotated phone's tabs therefore overlay the scene's padding.
            sceneStyle:
              (isWide || (isShort && !isAreaFullScreen(route))) &&
              styles.insetScene,
          })}
        >
          {areas.map(({name}) => (
            <Tabs.Screen
              key={name}
              name={name}
              component={COMPONENT_BY_AREA_NAME[name]}
            />
          ))}
        </Tabs.Navigator>
      </SafeAreaView>
      <AlertHost />
    </NavigationContainer>
  );
}

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

function renderNavigationRail(props: BottomTabBarProps) {
  return <NavigationRail {...props} />;
}

const styles = StyleSheet.create({
  safeArea: {flex: 1},
  insetScene: {paddingLeft: sizes.railWidth},
});
