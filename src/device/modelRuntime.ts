import type { Pooling } from '../models/languageModel';

export interface GenerationRequest {
  systemPrompt: string;
  userPrompt: string;
  /** GBNF. */
  grammar: string;
  maxTokens: number;
  /** Aborting stops the generation and resolves it; `onText` is not called again. */
  signal: AbortSignal;
  onText(fragment: string): void;
}

/** Runs one call at a time; the caller serializes them. */
export interface LoadedModel {
  generateText(request: GenerationRequest): Promise<void>;
  /** Resolves to a unit vector. Text beyond the context size is truncated. */
  embedText(text: string): Promise<Float32Array>;
  releaseModel(): Promise<void>;
}

export interface ModelRuntime {
  /** Loads the GGUF file at a FileSystem `path`, as an embedder if `pooling` is given. */
  loadModel(path: string, pooling?: Pooling): Promise<LoadedModel>;
}
