import {ErrorBoundary} from 'react-error-boundary';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useTheme} from './components/useTheme';
import {AboutScreen} from './screens/AboutScreen';
import {ActivityListScreen} from './screens/ActivityListScreen';
import {ActivityScreen} from './screens/ActivityScreen';
import {ChildFormScreen} from './screens/ChildFormScreen';
import {ChildProfileScreen} from './screens/ChildProfileScreen';
import {ChildrenScreen} from './screens/ChildrenScreen';
import {FamilyProvider, useIsFirstRun} from './screens/Contexts/FamilyContext';
import {ToastProvider} from './screens/Contexts/ToastContext';
import {FiltersProvider} from './screens/Contexts/FiltersContext';
import {ServicesProvider} from './screens/Contexts/ServicesContext';
import {SuggestionsProvider} from './screens/Contexts/SuggestionsContext';
import {ThemeProvider} from './screens/Contexts/ThemeProvider';
import {TodayProvider} from './screens/Contexts/TodayContext';
import {CrashScreen} from './screens/CrashScreen';
import {CupboardScreen} from './screens/CupboardScreen';
import {ExploreScreen} from './screens/ExploreScreen';
import {HistoryScreen} from './screens/HistoryScreen';
import {LogPlayScreen} from './screens/LogPlayScreen';
import {PlanScreen} from './screens/PlanScreen';
import {PlayScreen} from './screens/PlayScreen';
import {RandomScreen} from './screens/RandomScreen';
import type {StackRoutes, TabRoutes} from './screens/routes';
import {TabsLayout} from './screens/sections/TabsLayout';
import {SettingsScreen} from './screens/SettingsScreen';
import {WelcomeScreen} from './screens/WelcomeScreen';
import type {Services} from './services/types';

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();

/** Each screen draws its own curved header. */
const NO_HEADER = {headerShown: false};

const noTabBar = () => null;

function Tabs() {
  return (
    <Tab.Navigator
      screenOptions={NO_HEADER}
      tabBar={noTabBar}
      layout={TabsLayout}>
      <Tab.Screen name="Explore" component={ExploreScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Children" component={ChildrenScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

function Screens() {
  const {dark, page} = useTheme();
  const firstRun = useIsFirstRun();
  const base = dark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      theme={{...base, colors: {...base.colors, background: page}}}
      documentTitle={{enabled: false}}>
      <Stack.Navigator
        screenOptions={{...NO_HEADER, statusBarStyle: 'light'}}
        initialRouteName={firstRun ? 'Welcome' : 'Tabs'}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="ActivityList" component={ActivityListScreen} />
        <Stack.Screen name="Activity" component={ActivityScreen} />
        <Stack.Screen
          name="Play"
          component={PlayScreen}
          options={{statusBarStyle: dark ? 'light' : 'dark'}}
        />
        <Stack.Screen name="Random" component={RandomScreen} />
        <Stack.Screen name="Plan" component={PlanScreen} />
        <Stack.Screen name="LogPlay" component={LogPlayScreen} />
        <Stack.Screen name="ChildProfile" component={ChildProfileScreen} />
        <Stack.Screen name="ChildForm" component={ChildFormScreen} />
        <Stack.Screen name="Cupboard" component={CupboardScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export default function App({services}: {services: Services}) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesProvider services={services}>
          <FamilyProvider>
            <ThemeProvider>
              <ErrorBoundary FallbackComponent={CrashScreen}>
                <TodayProvider>
                  <FiltersProvider>
                    <SuggestionsProvider>
                      <ToastProvider>
                        <Screens />
                      </ToastProvider>
                    </SuggestionsProvider>
                  </FiltersProvider>
                </TodayProvider>
              </ErrorBoundary>
            </ThemeProvider>
          </FamilyProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
