import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {NavigationContainer} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {AlertHost} from '../components/alerts';
import {NavigationRail, TabBar} from '../components/layout';
import {LockdownBanner} from '../components/lockdown';
import {useKeptDraft} from '../hooks/useDraft';
import {useIsShortWindow, useIsWideLayout} from '../hooks/useLayout';
import {useStores} from '../stores';
import {COMPONENT_BY_AREA_NAME} from './areaComponents';
import {usePermittedAreas} from './areas';
import {navigationTheme} from './navigationTheme';
import type {AreaParamList} from './routes';

const Tabs = createBottomTabNavigator<AreaParamList>();

export function SignedInNavigator() {
  const isWide = useIsWideLayout();
  const isShort = useIsShortWindow();
  const isBarVertical = isWide || isShort;
  const areas = usePermittedAreas();
  const {setOpenDraft} = useStores().drafts.getState();
  const keptNavigationState = useKeptDraft('navigationState');

  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{enabled: false}}
      initialState={keptNavigationState}
      onStateChange={state => setOpenDraft('navigationState', state)}
    >
      {/* A horizontal tab bar pads the bottom edge itself. */}
      <SafeAreaView
        edges={isBarVertical ? undefined : ['top', 'left', 'right']}
        style={styles.safeArea}
      >
        <LockdownBanner />
        <Tabs.Navigator
          tabBar={isWide ? renderNavigationRail : renderTabBar}
          safeAreaInsets={{top: 0, right: 0, bottom: 0, left: 0}}
          screenOptions={{
            headerShown: false,
            tabBarPosition: isBarVertical ? 'left' : 'bottom',
          }}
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
});
