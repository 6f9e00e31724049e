import { fork } from 'node:child_process';
import { on } from 'node:events';
import { join } from 'node:path';
import type { LoadedModel } from '../../src/device/modelRuntime';
import type { Pooling } from '../../src/models/languageModel';
import type { ModelCall, ModelMessage } from './modelProcess';

/** llama.node logs to stdout, where tools print their results, and segfaults on a truncated file. */
export async function loadModelInChildProcess(
  path: string,
  pooling?: Pooling,
): Promise<LoadedModel> {
  const child = fork(join(__dirname, 'modelProcess.ts'), {
    execArgv: ['--import', 'tsx'],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });

  async function sendCall(
    call: ModelCall,
    onText?: (fragment: string) => void,
  ): Promise<unknown> {
    child.send(call);
    for await (const event of on(child, 'message', { close: ['exit'] })) {
      const message: ModelMessage = event[0];
      if ('error' in message) {
        throw new Error(message.error);
      }
      if ('result' in message) {
        return message.result;
      }
      onText?.(message.fragment);
    }
    throw new Error(`llama.node exited during ${call.method} of ${path}`);
  }

  try {
    await sendCall({ method: 'loadModel', path, pooling });
  } catch (error) {
    child.kill();
    throw error;
  }
  return {
    async generateText({ signal, onText, ...request }) {
      if (signal.aborted) {
        return;
      }
      const sendAbort = () => child.send('abort');
      signal.addEventListener('abort', sendAbort);
      await sendCall(
        { method: 'generateText', request },
        fragment => signal.aborted || onText(fragment),
      ).finally(() => signal.removeEventListener('abort', sendAbort));
    },
    embedText: async text =>
      (await sendCall({ method: 'embedText', text })) as Float32Array,
    async releaseModel() {
      child.kill();
    },
  };
}
