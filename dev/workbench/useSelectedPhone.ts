import { useStore } from 'zustand';
import { getPhone, useWorkbenchStore } from './workbenchStore';

export function useSelectedPhone() {
  const phoneId = useWorkbenchStore(state => state.selectedPhoneId);
  const phone = getPhone(phoneId);
  return { phoneId, state: useStore(phone), setState: phone.setState };
}
