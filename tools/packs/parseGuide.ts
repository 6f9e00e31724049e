import { parse as parsePath } from 'node:path';
import { z, type ZodType } from 'zod';
import {
  guideSchema,
  sectionSchema,
  type Guide,
  type Section,
} from '../../src/models/guide';
import { ContentError, type SourcePosition } from './ContentError';
import { parseYaml } from './parseYaml';

const frontMatterSchema = guideSchema
  .omit({ id: true, packId: true, sections: true })
  .strict();
const HEADING_PATTERN = /^## +(.+?) *\{#([^}]*)\}$/;
const ANNOTATION_PATTERN = /^<!-- *(search|ages):(.*)-->$/;

interface SectionSource {
  heading: string;
  /** One-based. */
  headingLine: number;
  /** The lines after the heading. Annotations are blank, so line numbers are preserved. */
  markdown: string;
}

export interface GuideFile {
  path: string;
  guide: Guide;
  /** By section id. */
  sectionSources: Map<string, SectionSource>;
}

function validateValue<Value>(
  schema: ZodType<Value>,
  value: unknown,
  position: SourcePosition,
): Value {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new ContentError(position, z.prettifyError(result.error));
  }
  return result.data;
}

function readAnnotation(
  lines: string[],
  name: string,
  separator: string,
): string[] | undefined {
  const values = lines
    .map(line => ANNOTATION_PATTERN.exec(line))
    .flatMap(match =>
      match?.[1] === name ? (match[2] ?? '').split(separator) : [],
    )
    .map(value => value.trim())
    .filter(Boolean);
  return values.length > 0 ? values : undefined;
}

function parseSection(
  [headingLine = '', ...bodyLines]: string[],
  position: SourcePosition,
): Section {
  const [, heading, id] = HEADING_PATTERN.exec(headingLine) ?? [];
  if (!heading) {
    throw new ContentError(
      position,
      'expected a heading of the form "## Heading {#section-id}"',
    );
  }
  const section = {
    id,
    heading,
    body: bodyLines
      .filter(line => !ANNOTATION_PATTERN.test(line))
      .join('\n')
      .trim(),
    ages: readAnnotation(bodyLines, 'ages', ','),
    searchTerms: readAnnotation(bodyLines, 'search', ';'),
  };
  return validateValue(sectionSchema, section, position);
}

function parseSections(path: string, lines: string[], bodyStart: number) {
  const firstTextIndex = lines.findIndex(
    (line, index) => index >= bodyStart && line !== '',
  );
  const startIndexes = [...lines.keys()].filter(
    index =>
      index === firstTextIndex ||
      (index >= bodyStart && lines[index]?.startsWith('#')),
  );
  const sections: Section[] = [];
  const sectionSources = new Map<string, SectionSource>();
  startIndexes.forEach((startIndex, sectionIndex) => {
    const position = { path, line: startIndex + 1 };
    const sectionLines = lines.slice(
      startIndex,
      startIndexes[sectionIndex + 1],
    );
    const section = parseSection(sectionLines, position);
    if (sectionSources.has(section.id)) {
      throw new ContentError(position, `duplicate section id "${section.id}"`);
    }
    sections.push(section);
    sectionSources.set(section.id, {
      heading: section.heading,
      headingLine: position.line,
      markdown: sectionLines
        .slice(1)
        .map(line => line.replace(ANNOTATION_PATTERN, ''))
        .join('\n'),
    });
  });
  return { sections, sectionSources };
}

export function parseGuide(
  path: string,
  text: string,
  packId: string,
): GuideFile {
  const lines = text
    .normalize()
    .replaceAll('\u00a0', ' ')
    .split(/\r\n?|\n/)
    .map(line => line.trimEnd());
  const frontMatterEnd = lines.indexOf('---', 1);
  if (lines[0] !== '---' || frontMatterEnd < 0) {
    throw new ContentError(
      { path, line: 1 },
      'expected front matter between two "---" lines',
    );
  }
  const frontMatter = parseYaml(
    lines.slice(1, frontMatterEnd).join('\n'),
    frontMatterSchema,
    { path, line: 2 },
  );
  const { sections, sectionSources } = parseSections(
    path,
    lines,
    frontMatterEnd + 1,
  );
  const guide = { ...frontMatter, id: parsePath(path).name, packId, sections };
  return {
    path,
    sectionSources,
    guide: validateValue(guideSchema, guide, { path, line: 1 }),
  };
}
