import type { ModelRuntime } from '../../src/device/modelRuntime';
import {
  createModelRuntime,
  type LlamaContext,
} from '../../src/native/modelRuntime';
import type { Disk } from '../standIns/disk';
import type * as LlamaWasm from '@fugood/node-llama-wasm';

// Served unbundled, because the package's worker imports its sibling files by URL.
const LIBRARY_URL = `${location.origin}/services/llama-wasm/index.js`;

/** This build's parallel API also reuses the previous text's tokens, unless its session is reset. */
function createIsolatedEmbedding(
  context: LlamaWasm.LlamaContextWrapper,
): LlamaContext['parallel'] {
  let emptySession: ArrayBuffer;
  return {
    async enable() {
      emptySession = await context.saveSession();
    },
    async embedding(text, options) {
      await context.loadSession(emptySession.slice(0));
      return { promise: context.embedding(text, options) };
    },
  };
}

/** Runs the phone's adapter on llama.cpp's WebAssembly build, which is fetched on first use. */
export function createWasmModelRuntime({ files }: Disk): ModelRuntime {
  return createModelRuntime(async (path, options) => {
    const { loadModel }: typeof LlamaWasm = await import(
      /* @vite-ignore */ LIBRARY_URL
    );
    const model = await files.readFile(path);
    if (!model) {
      throw new Error(`ENOENT: no such file: ${path}`);
    }
    const context = await loadModel({ ...options, model });
    return {
      completion: context.completion.bind(context),
      tokenize: context.tokenize.bind(context),
      parallel: createIsolatedEmbedding(context),
      release: context.release.bind(context),
      // This build cannot interrupt its worker; the adapter discards the remaining tokens.
      stopCompletion() {},
    };
  });
}
