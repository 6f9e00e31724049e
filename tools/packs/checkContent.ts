import type { Guide } from '../../src/models/guide';
import { checkAdvice } from './checkAdvice';
import { checkMarkdown } from './checkMarkdown';
import { ContentError } from './ContentError';
import type { GuideFile } from './parseGuide';

function checkUniqueId(
  file: GuideFile,
  guideFiles: GuideFile[],
): ContentError[] {
  const firstFile = guideFiles.find(({ guide }) => guide.id === file.guide.id);
  return firstFile && firstFile !== file
    ? [
        new ContentError(
          { path: file.path, line: 1 },
          `duplicate guide id "${file.guide.id}", also used by ${firstFile.path}`,
        ),
      ]
    : [];
}

function checkSections(
  { path, guide, sectionSources }: GuideFile,
  guides: Map<string, Guide>,
): ContentError[] {
  return [...sectionSources.values()].flatMap(
    ({ heading, headingLine, markdown }) =>
      [
        ...checkMarkdown(markdown, guides),
        ...checkAdvice(markdown, `${guide.title} ${heading}`),
      ].map(({ offset, message }) => {
        const line = headingLine + markdown.slice(0, offset).split('\n').length;
        return new ContentError({ path, line }, message);
      }),
  );
}

/** Returns every repeated id, broken link, unsupported construct and never-recommend advice. */
export function checkContent(guideFiles: GuideFile[]): ContentError[] {
  const guides = new Map(guideFiles.map(({ guide }) => [guide.id, guide]));
  return guideFiles.flatMap(file => [
    ...checkUniqueId(file, guideFiles),
    ...checkSections(file, guides),
  ]);
}
