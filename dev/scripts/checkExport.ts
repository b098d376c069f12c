import {
  findSizeProblems,
  findSourceProblems,
  formatMegabytes,
  measureExport,
} from './exportProblems';
import { runScript } from './runScript';

const PLATFORMS = ['ios', 'android'] as const;

runScript(async () => {
  const [plainDirectory, mappedDirectory] = process.argv.slice(2);
  if (plainDirectory === undefined || mappedDirectory === undefined) {
    throw new Error('Usage: checkExport.ts <export directory> <export directory with source maps>');
  }

  for (const platform of PLATFORMS) {
    const { bundleBytes, totalBytes } = measureExport(plainDirectory, platform);
    console.log(
      `${platform}: bundle ${formatMegabytes(bundleBytes)}, with assets ${formatMegabytes(totalBytes)}`,
    );
  }

  const problems = [
    ...findSizeProblems(plainDirectory),
    ...PLATFORMS.flatMap((platform) => findSourceProblems(mappedDirectory, platform)),
  ];
  if (problems.length > 0) throw new Error(problems.join('\n'));
});
