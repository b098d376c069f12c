import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { sumBy } from 'es-toolkit/math';

const MEGABYTE = 1_000_000;
const MAX_IOS_EXPORT_BYTES = 10 * MEGABYTE;
const MAX_IOS_BUNDLE_BYTES = 9 * MEGABYTE;
const NON_PRODUCTION_SOURCE = /^\/?(dev|tests)\//;

type Platform = 'ios' | 'android';

interface ExportSize {
  bundleBytes: number;
  totalBytes: number;
}

/** Returns the platform's entry in the metadata.json that `expo export` writes. */
function readFileList(
  directory: string,
  platform: Platform,
): { bundle: string; assets: { path: string }[] } {
  return JSON.parse(readFileSync(join(directory, 'metadata.json'), 'utf8')).fileMetadata[platform];
}

export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / MEGABYTE).toFixed(2)} MB`;
}

export function measureExport(directory: string, platform: Platform): ExportSize {
  const { bundle, assets } = readFileList(directory, platform);
  const getFileSize = (path: string): number => statSync(join(directory, path)).size;
  const bundleBytes = getFileSize(bundle);
  return { bundleBytes, totalBytes: bundleBytes + sumBy(assets, ({ path }) => getFileSize(path)) };
}

export function findSizeProblems(directory: string): string[] {
  const { bundleBytes, totalBytes } = measureExport(directory, 'ios');
  return [
    { name: 'bundle', byteCount: bundleBytes, limit: MAX_IOS_BUNDLE_BYTES },
    { name: 'export', byteCount: totalBytes, limit: MAX_IOS_EXPORT_BYTES },
  ]
    .filter(({ byteCount, limit }) => byteCount > limit)
    .map(
      ({ name, byteCount, limit }) =>
        `The iOS ${name} (${formatMegabytes(byteCount)}) exceeds ${formatMegabytes(limit)}`,
    );
}

/** `directory` must hold an export with source maps. */
export function findSourceProblems(directory: string, platform: Platform): string[] {
  const mapPath = join(directory, `${readFileList(directory, platform).bundle}.map`);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(mapPath, 'utf8'));
  // If the format of the paths changed, the filter below would pass everything.
  if (!sources.includes('/App.tsx')) return [`${mapPath} does not list /App.tsx`];
  return sources
    .filter((source) => NON_PRODUCTION_SOURCE.test(source))
    .map((source) => `The ${platform} bundle contains ${source}`);
}
