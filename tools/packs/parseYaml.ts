import { isNode, LineCounter, parseDocument } from 'yaml';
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
  const result = schema.safeParse(document.toJS() ?? {});
  if (result.success) {
    return result.data;
  }
  const { path = [], message } = result.error.issues[0] ?? {};
  const node = document.getIn(path, true);
  throw isNode(node)
    ? new ContentError(
        getPosition(node.range?.[0]),
        [path.join('.'), message].filter(Boolean).join(': '),
      )
    : new ContentError(start, `${path.join('.')} is missing`);
}
