import { isNode, LineCounter, parseDocument, visit } from 'yaml';
import type { ZodType } from 'zod';
import { ContentError, type SourcePosition } from './ContentError';

/** `start` is the position of the first line of `text` in its file. */
export function parseYaml<Value>(
  text: string,
  schema: ZodType<Value>,
  start: SourcePosition,
): Value {
  const lineCounter = new LineCounter();
  const document = parseDocument(text, { lineCounter, prettyErrors: false });
  const getPosition = (offset = 0) => ({
    ...start,
    line: start.line + Math.max(0, lineCounter.linePos(offset).line - 1),
  });

  const [syntaxError] = document.errors;
  if (syntaxError) {
    throw new ContentError(
      getPosition(syntaxError.pos[0]),
      syntaxError.message,
    );
  }
  visit(document, {
    Alias(_key, alias) {
      throw new ContentError(
        getPosition(alias.range?.[0]),
        'a value that starts with "*" must be quoted',
      );
    },
  });
  const result = schema.safeParse(document.toJS() ?? {});
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const unknownKeys = issue?.code === 'unrecognized_keys' ? issue.keys : [];
  const path = [...(issue?.path ?? []), ...unknownKeys.slice(0, 1)];
  const node = document.getIn(path, true);
  throw isNode(node)
    ? new ContentError(
        getPosition(node.range?.[0]),
        [path.join('.'), issue?.message].filter(Boolean).join(': '),
      )
    : new ContentError(start, `${path.join('.')} is missing`);
}
