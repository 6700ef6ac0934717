import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {TabBar} from '../../components/TabBar';
import type {Hue} from '../../config/theme';

const LOOKS: Record<string, {emoji: string; hue: Hue}> = {
  Explore: {emoji: '🧭', hue: 'pink'},
  History: {emoji: '📅', hue: 'teal'},
  Children: {emoji: '🧒', hue: 'blue'},
  Settings: {emoji: '⚙️', hue: 'purple'},
};

export function MainTabBar({state, navigation}: BottomTabBarProps) {
  const tabs = state.routes.map(({key, name}, index) => ({
    ...LOOKS[name],
    label: name,
    on: index === state.index,
    onPress() {
      // Lists listen for this, to go back to the top when their own tab is tapped.
      navigation.emit({type: 'tabPress', target: key, canPreventDefault: true});
      navigation.navigate(name);
    },
  }));
  return <TabBar tabs={tabs} />;
}
