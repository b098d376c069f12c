import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { Command } from 'commander';
import { HttpsError } from 'firebase-functions/https';

import { InvalidDocumentError } from '../src/domain/collections';
import { addAccountCommands } from './commands/accountCommands';
import { addExportCommand } from './commands/exportCommand';
import { addImportCommands } from './commands/importCommands';
import type { ProjectOptions } from './commands/options';
import { AdminError } from './errors';

const FUNCTIONS_DIRECTORY = join(__dirname, '../functions');

/** Loads the functions' settings, so that both use one COMPANY_TIME_ZONE. The first value wins. */
function loadFunctionsSettings({ project }: Partial<ProjectOptions>): void {
  const fileNames = project === undefined ? ['.env'] : [`.env.${project}`, '.env'];
  const paths = fileNames.map((fileName) => join(FUNCTIONS_DIRECTORY, fileName));
  for (const path of paths.filter(existsSync)) process.loadEnvFile(path);
}

function isCorrectableError(error: unknown): error is Error {
  return (
    error instanceof AdminError ||
    error instanceof HttpsError ||
    error instanceof InvalidDocumentError ||
    (error instanceof Error && 'syscall' in error)
  );
}

const program = new Command('npm run admin --')
  .description("Showday's accounts, imports and payroll exports")
  .showHelpAfterError('Add --help for usage.')
  .hook('preAction', (_, command) => loadFunctionsSettings(command.opts()));

addAccountCommands(program);
addImportCommands(program);
addExportCommand(program);

program.parseAsync().catch((error: unknown) => {
  console.error(isCorrectableError(error) ? error.message : error);
  process.exitCode = 1;
});
