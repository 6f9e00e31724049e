import { StackActions, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { StackParams, TabParams } from './types';

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}

/** Returns a function that closes any stacked screens and shows a tab. */
export function useOpenTab() {
  const navigation = useAppNavigation();
  return <Name extends keyof TabParams>(
    screen: Name,
    params?: TabParams[Name],
  ) => navigation.dispatch(StackActions.popTo('Tabs', { screen, params }));
}
