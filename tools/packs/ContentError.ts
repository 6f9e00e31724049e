export interface SourcePosition {
  path: string;
  /** One-based. */
  line: number;
}

export interface SectionProblem {
  /** Character offset in the section's Markdown. */
  offset: number;
  message: string;
}

export class ContentError extends Error {
  constructor({ path, line }: SourcePosition, problem: string) {
    super(`${path}:${line}: ${problem}`);
  }
}
