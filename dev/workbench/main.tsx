import { createRoot } from 'react-dom/client';
import { Workbench } from './Workbench';
import { getPhone, restartApp, setAppRunning } from './workbenchStore';

const workbench = { getPhone, restartApp, setAppRunning };

declare global {
  interface Window {
    /** Used by the phone frames and the browser tests. */
    workbench: typeof workbench;
  }
}

window.workbench = workbench;
createRoot(document.getElementById('root')!).render(<Workbench />);
