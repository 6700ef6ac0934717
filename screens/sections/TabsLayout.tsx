import type {BottomTabNavigationEventMap} from '@react-navigation/bottom-tabs';
import type {
  NavigationHelpers,
  TabNavigationState,
} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {TabBar} from '../../components/TabBar';
import type {Hue} from '../../config/theme';
import type {TabRoutes} from '../routes';

const LOOKS: Record<keyof TabRoutes, {emoji: string; hue: Hue}> = {
  Explore: {emoji: '🧭', hue: 'pink'},
  History: {emoji: '📅', hue: 'teal'},
  Children: {emoji: '🧒', hue: 'blue'},
  Settings: {emoji: '⚙️', hue: 'purple'},
};

type Props = {
  state: TabNavigationState<TabRoutes>;
  navigation: NavigationHelpers<TabRoutes>;
  children: ReactNode;
};

/** The bar is drawn below the screen but comes before it, or a keyboard would reach it only after every card. */
export function TabsLayout({state, navigation, children}: Props) {
  // A layout is handed the tabs' navigation, but typed without their events.
  const {emit} = navigation as NavigationHelpers<
    TabRoutes,
    BottomTabNavigationEventMap
  >;
  const tabs = state.routes.map(({key, name}, index) => ({
    ...LOOKS[name],
    label: name,
    on: index === state.index,
    onPress() {
      // Lists listen for this, to go back to the top when their own tab is tapped.
      emit({type: 'tabPress', target: key, canPreventDefault: true});
      navigation.navigate(name);
    },
  }));
  return (
    <View style={styles.layout}>
      <TabBar tabs={tabs} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layout: {flex: 1, flexDirection: 'column-reverse'},
});
