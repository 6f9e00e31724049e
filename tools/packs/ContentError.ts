export interface SourcePosition {
  path: string;
  /** One-based. */
  line: number;
}

export class ContentError extends Error {
  constructor({ path, line }: SourcePosition, problem: string) {
    super(`${path}:${line}: ${problem}`);
  }
}
