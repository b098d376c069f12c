import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { findSizeProblems, findSourceProblems } from '../exportProblems';

let directory;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'showday-export-'));
});
afterEach(() => rmSync(directory, { recursive: true }));

function writeExport({ bundleBytes = 1, assetBytes = 1, sources = [] }) {
  const ios = { bundle: 'index.hbc', assets: [{ path: 'image' }] };
  writeFileSync(join(directory, 'metadata.json'), JSON.stringify({ fileMetadata: { ios } }));
  writeFileSync(join(directory, 'index.hbc'), Buffer.alloc(bundleBytes));
  writeFileSync(join(directory, 'index.hbc.map'), JSON.stringify({ sources }));
  writeFileSync(join(directory, 'image'), Buffer.alloc(assetBytes));
}

it('accepts an export at both size limits', () => {
  writeExport({ bundleBytes: 9_000_000, assetBytes: 1_000_000 });
  expect(findSizeProblems(directory)).toEqual([]);
});

it('rejects a bundle over 9 MB', () => {
  writeExport({ bundleBytes: 9_100_000 });
  expect(findSizeProblems(directory)).toEqual(['The iOS bundle (9.10 MB) exceeds 9.00 MB']);
});

it('rejects an export over 10 MB with its assets', () => {
  writeExport({ bundleBytes: 8_000_000, assetBytes: 2_100_000 });
  expect(findSizeProblems(directory)).toEqual(['The iOS export (10.10 MB) exceeds 10.00 MB']);
});

it("reports a file from dev/ but not one from a dependency's dev directory", () => {
  writeExport({ sources: ['/App.tsx', '/dev/demo/people.ts', '/node_modules/expo/dev/a.js'] });
  expect(findSourceProblems(directory, 'ios')).toEqual([
    'The ios bundle contains /dev/demo/people.ts',
  ]);
});

it('rejects a source map whose paths have an unknown format', () => {
  writeExport({ sources: ['file:///App.tsx'] });
  expect(findSourceProblems(directory, 'ios')).toEqual([expect.stringContaining('does not list')]);
});
