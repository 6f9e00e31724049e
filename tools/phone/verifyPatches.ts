// Gradle, the Podfile and an Xcode build phase run this, and stop when it fails.
import { findUnpatchedFiles } from './findUnpatchedFiles';

const unpatchedPaths = findUnpatchedFiles('.');
if (unpatchedPaths.length > 0) {
  console.error(
    `error: Dependencies are unpatched. Run \`npm run prepare:native\`.\n${unpatchedPaths.join('\n')}`,
  );
  process.exit(1);
}
