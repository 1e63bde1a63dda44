import {
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabParams = {
  Spot: undefined;
  Log: {newDipId: string} | undefined;
  Plan: undefined;
  Groups: undefined;
  Settings: undefined;
};

export type StackParams = {
  Welcome: undefined;
  SignInEmail: undefined;
  SignInCode: {email: string};
  FirstDisplayName: undefined;
  LocationPermission: undefined;
  FirstHomeSpot: undefined;

  Tabs: NavigatorScreenParams<TabParams> | undefined;
  HomeSpot: undefined;
  FollowSpot: undefined;
  OwnSpots: undefined;
  AddReading: {spotId: string};
  PlanForm: undefined;
  Group: {groupId: string};
  GroupForm: {groupId: string; name: string} | undefined;
  JoinGroup: undefined;
  CheckIn: undefined;
  Buddies: undefined;
  AddBuddy: undefined;
  Paywall: {nextRoute: 'CheckIn' | 'FollowSpot'} | undefined;
  DisplayName: undefined;
  Credits: undefined;
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

export function useStackNavigation() {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}
