import { createRequire } from 'node:module';
import type {
  GenerationRequest,
  LoadedModel,
} from '../../src/device/modelRuntime';
import type { Pooling } from '../../src/models/languageModel';
import {
  createModelRuntime,
  type LlamaContext,
} from '../../src/native/modelRuntime';

export type ModelCall =
  | { method: 'loadModel'; path: string; pooling?: Pooling }
  | { method: 'embedText'; text: string }
  | {
      method: 'generateText';
      request: Omit<GenerationRequest, 'signal' | 'onText'>;
    };

export type ModelMessage =
  { fragment: string } | { result: unknown } | { error: string };

let model: LoadedModel;
let controller = new AbortController();

function sendMessage(message: ModelMessage): void {
  process.send?.(message);
}

/** Not in package.json: its GPU builds would add about 255 MB to every `npm ci`. */
function requireLlamaNode(): {
  loadModel(options: object): Promise<LlamaContext>;
} {
  try {
    return createRequire(__filename)('@fugood/llama.node');
  } catch {
    throw new Error(
      'Running models in Node requires: npm install --no-save @fugood/llama.node@1.7.15',
    );
  }
}

const runtime = createModelRuntime((path, options) =>
  requireLlamaNode().loadModel({ ...options, model: path }),
);

async function runCall(call: ModelCall): Promise<unknown> {
  switch (call.method) {
    case 'loadModel':
      model = await runtime.loadModel(call.path, call.pooling);
      return null;
    case 'embedText':
      return model.embedText(call.text);
    case 'generateText':
      controller = new AbortController();
      return model.generateText({
        ...call.request,
        signal: controller.signal,
        onText: fragment => sendMessage({ fragment }),
      });
  }
}

process.on('message', (call: ModelCall | 'abort') => {
  if (call === 'abort') {
    controller.abort();
    return;
  }
  runCall(call).then(
    result => sendMessage({ result }),
    error => sendMessage({ error: error.message }),
  );
});
process.on('disconnect', () => process.exit());
