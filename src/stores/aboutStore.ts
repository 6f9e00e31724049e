import { listCredits, type Credit } from '../services/settings/listCredits';
import {
  listDisclosures,
  type Disclosure,
} from '../services/settings/listDisclosures';
import { useCoreServices } from './appStore';
import { useLocationStore } from './locationStore';

export function useDisclosures(): Disclosure[] {
  const countryCode = useLocationStore(state => state.country?.code ?? null);
  return listDisclosures(useCoreServices().device, countryCode);
}

export function useCredits(): Credit[] {
  return listCredits(useCoreServices().device.config);
}
