import {
  CommonActions,
  StackActions,
  type NavigationAction,
  type NavigationContainerRefWithCurrent,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { Destination } from '../models/destination';
import { useCoreServices } from '../stores/appStore';
import type { StackParams } from './types';

function getNavigationAction(destination: Destination): NavigationAction {
  switch (destination.kind) {
    case 'incomingSos':
      return CommonActions.navigate('IncomingSos', { id: destination.id });
    case 'nearbySos':
      return CommonActions.navigate('NearbySos');
    case 'sosStatus':
      return CommonActions.navigate('SosStatus');
    case 'alert':
      return StackActions.push('AlertDetail', { alertKey: destination.id });
    case 'voiceQuestion':
      return StackActions.popTo('Tabs', {
        screen: 'Assistant',
        params: { shouldListen: true },
      });
    default:
      return StackActions.popTo('Tabs', { screen: 'Home' });
  }
}

/** Shows the screen that a notification or a service asked for, once the navigator is ready. */
export function usePendingDestination(
  navigationRef: NavigationContainerRefWithCurrent<StackParams>,
  isReady: boolean,
): void {
  const { system } = useCoreServices();
  const destination = useStore(system.store, state => state.pendingDestination);
  useEffect(() => {
    if (destination && isReady) {
      system.setPendingDestination(null);
      navigationRef.dispatch(getNavigationAction(destination));
    }
  }, [destination, isReady, navigationRef, system]);
}
