import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type {
  Application,
  ApplicationState,
} from '../services/app/Application';
import type { CoreServices } from '../services/app/coreServices';
import type { Services } from '../services/app/services';

export const ApplicationContext = createContext<Application | null>(null);

export function useApplication(): Application {
  const application = useContext(ApplicationContext);
  if (!application) {
    throw new Error('useApplication requires an ApplicationContext provider');
  }
  return application;
}

export function useAppStore<Value>(
  selector: (state: ApplicationState) => Value,
): Value {
  return useStore(useApplication().store, selector);
}

export function useCoreServices(): CoreServices {
  return useAppStore(state => state.core);
}

export function useServices(): Services {
  const services = useAppStore(state => state.services);
  if (!services) {
    throw new Error(
      'useServices requires open storage; render the component inside RequireStorage',
    );
  }
  return services;
}

export function useIsStorageOpen(): boolean {
  return useAppStore(state => state.services !== null);
}
