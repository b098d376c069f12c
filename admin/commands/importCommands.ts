import { Argument, type Command } from 'commander';
import { throttle } from 'es-toolkit/function';

import { getCompanyTimeZone } from '../../functions/src/core/serverContext';
import { runInProject } from '../connection';
import { IMPORT_KINDS, type ImportKind, importRows, parseRows } from '../importKinds';
import { readInputFile } from '../parsing/inputFile';
import { createProjectOption, type ProjectOptions, resolveArgumentPath } from './options';

const PROGRESS_INTERVAL_MS = 1000;

function addFileCommand(program: Command, name: string): Command {
  return program
    .command(name)
    .addArgument(new Argument('<kind>', 'what the file holds').choices(IMPORT_KINDS))
    .argument('<file>', 'CSV file, or JSON for callsheets', resolveArgumentPath)
    .addHelpText('after', '\nadmin/examples has a file of each kind.');
}

async function validateFile(kind: ImportKind, path: string, { json = false }): Promise<void> {
  const rows = parseRows(kind, await readInputFile(path), getCompanyTimeZone());
  console.log(json ? JSON.stringify(rows, null, 2) : `Valid rows: ${rows.length}.`);
}

async function importFile(kind: ImportKind, path: string, options: ProjectOptions): Promise<void> {
  const text = await readInputFile(path);
  const printProgress = throttle(
    (finishedRowCount: number, totalRowCount: number) =>
      console.error(`${finishedRowCount} of ${totalRowCount} rows`),
    PROGRESS_INTERVAL_MS,
    { edges: ['leading'] },
  );
  await runInProject(options.project, async (context) => {
    console.error(`Checking ${kind} against ${options.project}`);
    const { created, updated, unchanged } = await importRows(context, kind, text, printProgress);
    console.log(`${created} created, ${updated} updated, ${unchanged} unchanged.`);
  });
}

export function addImportCommands(program: Command): void {
  addFileCommand(program, 'validate')
    .description('check a file without a database')
    .option('--json', 'print only the normalized rows')
    .action(validateFile);

  addFileCommand(program, 'import')
    .description('check a whole file, then create and update its rows')
    .addOption(createProjectOption())
    .action(importFile);
}
