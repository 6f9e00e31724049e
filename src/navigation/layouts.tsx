import type { PropsWithChildren } from 'react';
import { RequireStorage } from '../components/common/RequireStorage';

/** The `layout` of every screen that calls useServices. */
export function renderStorageLayout({ children }: PropsWithChildren) {
  return <RequireStorage>{children}</RequireStorage>;
}
