import { createRoot } from 'react-dom/client';
import { Workbench } from './Workbench';
import {
  getPhone,
  radioMedium,
  restartApp,
  setAppRunning,
} from './workbenchStore';

const workbench = { getPhone, radioMedium, restartApp, setAppRunning };

declare global {
  interface Window {
    /** Used by the phone frames and the browser tests. */
    workbench: typeof workbench;
  }
}

window.workbench = workbench;
createRoot(document.getElementById('root')!).render(<Workbench />);
