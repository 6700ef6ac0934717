import {useNavigation} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import {useCallback} from 'react';
import type {CategoryName} from '../config/categories';
import type {Activity} from '../rules/activity';
import type {Day} from '../utils/day';

export type TabRoutes = {
  Explore: undefined;
  History: undefined;
  Children: undefined;
  Settings: undefined;
};

export type RowName = 'quick' | 'favorites' | 'playAgain' | 'nearlyThere';

export type ListSource =
  /** From Explore, so narrowed by its filters. */
  | {kind: 'row'; row: RowName}
  | {kind: 'category'; category: CategoryName}
  /** From a profile, so for that child alone. */
  | {kind: 'untried'; category: CategoryName; childId: string}
  | {kind: 'birthday'; childId: string};

export type StackRoutes = {
  Welcome: undefined;
  Tabs: undefined;
  ActivityList: ListSource;
  Activity: {activityId: string};
  Play: {
    activityId: string;
    /** There when the activity is part of a plan. */
    upNext?: string[];
    /** Picks up where play stopped. Otherwise supplies and safety come first. */
    resume?: boolean;
  };
  Random: undefined;
  Plan: undefined;
  LogPlay: {day?: Day};
  ChildProfile: {childId: string};
  /** Edits that child, or adds one. */
  ChildForm: {childId: string} | undefined;
  Cupboard: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

export const useStack = () =>
  useNavigation<NativeStackNavigationProp<StackRoutes>>();

export function useOpenActivity() {
  const stack = useStack();
  return useCallback(
    ({id}: Activity) => stack.navigate('Activity', {activityId: id}),
    [stack],
  );
}
