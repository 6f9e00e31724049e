import { parse as parseXcodeProject } from '@bacons/xcode/json';
import { XMLValidator } from 'fast-xml-parser';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse as parsePlist } from 'plist';

const XCODE_PROJECT_PATH = 'ios/Holdfast.xcodeproj/project.pbxproj';
const PLIST_PATTERN = /\.(plist|xcprivacy|entitlements)$/;

interface XcodeObject {
  isa: string;
  path?: string;
  fileRef?: string;
  files?: string[];
}

function listFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(path => pattern.test(path))
    .map(path => join(directory, path));
}

function checkXml(path: string): void {
  const result = XMLValidator.validate(readFileSync(path, 'utf8'));
  if (result !== true) {
    throw new Error(`${path}:${result.err.line}: ${result.err.msg}`);
  }
}

function listXcodeSources(): string[] {
  const project = parseXcodeProject(readFileSync(XCODE_PROJECT_PATH, 'utf8'));
  const objects = project.objects as Record<string, XcodeObject>;
  return Object.values(objects)
    .filter(object => object.isa === 'PBXSourcesBuildPhase')
    .flatMap(phase => phase.files ?? [])
    .map(buildFileId => objects[buildFileId]?.fileRef ?? buildFileId)
    .map(fileId => join('ios', objects[fileId]?.path ?? fileId));
}

function checkXcodeSources(): void {
  const compiledPaths = listXcodeSources();
  const mismatchedPaths = [
    ...compiledPaths.filter(path => !existsSync(path)),
    ...listFiles('ios/Holdfast', /\.(swift|m|mm)$/).filter(
      path => !compiledPaths.includes(path),
    ),
  ];
  if (mismatchedPaths.length > 0) {
    throw new Error(
      `${XCODE_PROJECT_PATH} and ios/Holdfast differ in: ${mismatchedPaths.join(', ')}`,
    );
  }
}

export function checkProjectFiles(): void {
  const plistPaths = listFiles('ios/Holdfast', PLIST_PATTERN);
  const xmlPaths = [...listFiles('android/app/src', /\.xml$/), ...plistPaths];
  xmlPaths.forEach(checkXml);
  plistPaths.forEach(path => parsePlist(readFileSync(path, 'utf8')));
  checkXcodeSources();
  console.log(
    `project files: ${xmlPaths.length} XML files and the Xcode project parse`,
  );
}
