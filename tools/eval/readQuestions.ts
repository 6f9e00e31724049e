import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { MAX_QUESTION_LENGTH } from '../../src/models/chat';

const questionSchema = z.object({
  q: z.string().min(1).max(MAX_QUESTION_LENGTH),
  /** Guide ids, any of which is right. Empty when the assistant must refuse. */
  accept: z.array(z.string()).default([]),
  critical: z.boolean().default(false),
  style: z.string().default('unlabelled'),
});

export type LabeledQuestion = z.infer<typeof questionSchema>;

/** Reads one JSON object a line. Errors name the file and line. */
export function readQuestions(path: string): LabeledQuestion[] {
  return readFileSync(path, 'utf8')
    .split('\n')
    .map(line => line.trim())
    .flatMap((line, index) => {
      try {
        return line ? [questionSchema.parse(JSON.parse(line))] : [];
      } catch (error) {
        const reason =
          error instanceof z.ZodError ? z.prettifyError(error) : String(error);
        throw new Error(`${path}:${index + 1}: ${reason}`);
      }
    });
}
