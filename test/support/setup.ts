import fc from 'fast-check';
import { runCleanups } from './cleanups';

fc.configureGlobal({ seed: 20270108 });
afterEach(runCleanups);
