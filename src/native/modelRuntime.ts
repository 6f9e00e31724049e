import type { GenerationRequest, ModelRuntime } from '../device/modelRuntime';
import type { Pooling } from '../models/languageModel';

const INSTRUCT_CONTEXT_TOKENS = 4096;
const EMBEDDER_CONTEXT_TOKENS = 512;
// Leaves room for the special tokens that `tokenize` does not count.
const MAX_EMBEDDED_TOKENS = EMBEDDER_CONTEXT_TOKENS - 8;
const EUCLIDEAN_NORM = 2;

function createContextOptions(pooling?: Pooling) {
  const commonOptions = { n_parallel: 1, n_gpu_layers: 0, ctx_shift: false };
  return pooling
    ? {
        ...commonOptions,
        embedding: true,
        pooling_type: pooling,
        n_ctx: EMBEDDER_CONTEXT_TOKENS,
        // A non-causal model must receive its whole input in one batch.
        n_batch: EMBEDDER_CONTEXT_TOKENS,
        n_ubatch: EMBEDDER_CONTEXT_TOKENS,
      }
    : { ...commonOptions, n_ctx: INSTRUCT_CONTEXT_TOKENS };
}

function createCompletionOptions(request: GenerationRequest) {
  return {
    messages: [
      { role: 'system', content: request.systemPrompt },
      { role: 'user', content: request.userPrompt },
    ],
    jinja: true,
    enable_thinking: false,
    grammar: request.grammar,
    n_predict: request.maxTokens,
    temperature: 0,
  };
}

export type ContextOptions = ReturnType<typeof createContextOptions>;

/** The API that llama.rn shares with its makers' Node and WebAssembly builds. */
export interface LlamaContext {
  completion(
    options: ReturnType<typeof createCompletionOptions>,
    onToken: (data: { token: string }) => void,
  ): Promise<{ text: string; context_full: boolean }>;
  stopCompletion(): unknown;
  tokenize(text: string): Promise<{ tokens: ArrayLike<number> }>;
  parallel: {
    enable(options: { n_parallel: number; n_batch: number }): Promise<unknown>;
    embedding(
      text: string,
      options: { embd_normalize: number },
    ): Promise<{ promise: Promise<{ embedding: ArrayLike<number> }> }>;
  };
  release(): Promise<void>;
}

async function generateText(
  context: LlamaContext,
  request: GenerationRequest,
): Promise<void> {
  const { signal, onText } = request;
  if (signal.aborted) {
    return;
  }
  const stopCompletion = () => context.stopCompletion();
  let streamedText = '';
  let isRunning = true;
  const handleToken = ({ token }: { token: string }) => {
    if (!isRunning) {
      return;
    }
    if (signal.aborted) {
      // llama.rn resets its stop flag when decoding starts, so an early stop is repeated.
      stopCompletion();
      return;
    }
    streamedText += token;
    onText(token);
  };
  signal.addEventListener('abort', stopCompletion);
  try {
    const result = await context.completion(
      createCompletionOptions(request),
      handleToken,
    );
    if (result.context_full) {
      throw new RangeError(`Prompt exceeds ${INSTRUCT_CONTEXT_TOKENS} tokens`);
    }
    // The last token callbacks can arrive after the result, so the remainder is taken from it.
    if (!signal.aborted && result.text.startsWith(streamedText)) {
      onText(result.text.slice(streamedText.length));
    }
  } finally {
    isRunning = false;
    signal.removeEventListener('abort', stopCompletion);
  }
}

async function embedText(
  context: LlamaContext,
  text: string,
): Promise<Float32Array> {
  const { tokens } = await context.tokenize(text);
  if (tokens.length > MAX_EMBEDDED_TOKENS) {
    const characters = [...text];
    const keptCount = (characters.length * MAX_EMBEDDED_TOKENS) / tokens.length;
    return embedText(context, characters.slice(0, keptCount).join(''));
  }
  // `context.embedding` omits the tokens that a text shares with the start of the previous one.
  const { promise } = await context.parallel.embedding(text, {
    embd_normalize: EUCLIDEAN_NORM,
  });
  const vector = Float32Array.from((await promise).embedding);
  // llama.rn reports a failed evaluation as a zero vector.
  if (!vector.some(Boolean)) {
    throw new Error('The embedding has no nonzero component');
  }
  return vector;
}

export function createModelRuntime(
  createContext: (
    path: string,
    options: ContextOptions,
  ) => Promise<LlamaContext>,
): ModelRuntime {
  return {
    async loadModel(path, pooling) {
      const context = await createContext(path, createContextOptions(pooling));
      if (pooling) {
        await context.parallel.enable({
          n_parallel: 1,
          n_batch: EMBEDDER_CONTEXT_TOKENS,
        });
      }
      return {
        generateText: request => generateText(context, request),
        embedText: text => embedText(context, text),
        releaseModel: () => context.release(),
      };
    },
  };
}
