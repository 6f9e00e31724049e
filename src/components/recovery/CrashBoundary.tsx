import { ErrorBoundary, type ErrorBoundaryProps } from 'react-error-boundary';
import { useCoreServices } from '../../stores/appStore';

/** An error boundary that records what it catches as a crash report. */
export function CrashBoundary(props: ErrorBoundaryProps) {
  const { crashReports } = useCoreServices();
  return (
    <ErrorBoundary
      {...props}
      onError={error => crashReports.recordError(error)}
    />
  );
}
