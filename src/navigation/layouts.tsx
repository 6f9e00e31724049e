import type { PropsWithChildren } from 'react';
import { RequireStorage } from '../components/common/RequireStorage';
import { CrashBoundary } from '../components/recovery/CrashBoundary';
import { RecoveryScreen } from '../screens/recovery/RecoveryScreen';

type LayoutProps = PropsWithChildren<{ route: { params?: object } }>;

/** Every navigator's `screenLayout`: a crash replaces only the screen that it happened in. */
export function renderScreenLayout({ route, children }: LayoutProps) {
  return (
    <CrashBoundary
      FallbackComponent={RecoveryScreen}
      resetKeys={[route.params]}
    >
      {children}
    </CrashBoundary>
  );
}

/** The `layout` of every screen that calls useServices. */
export function renderStorageLayout({ route, children }: LayoutProps) {
  return renderScreenLayout({
    route,
    children: <RequireStorage>{children}</RequireStorage>,
  });
}
