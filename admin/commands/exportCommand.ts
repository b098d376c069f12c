import { writeFile } from 'node:fs/promises';

import { Argument, type Command, InvalidArgumentError, Option } from 'commander';

import { getMonthEndDate, getMonthStartDate } from '../../src/domain/dates';
import { dateSchema } from '../../src/domain/schemas/fields';
import { localeSchema } from '../../src/domain/schemas/user';
import { runInProject } from '../connection';
import { AdminError } from '../errors';
import { exportHours, type ExportOptions, exportReceipts } from '../exporting/payrollExports';
import { parseDate } from '../parsing/dateValues';
import { parseEmail } from '../parsing/textValues';
import {
  createProjectOption,
  type ProjectOptions,
  resolveArgumentPath,
  toArgumentParser,
} from './options';

const EXPORTS = {
  hours: { exportRows: exportHours, unfinishedLabel: 'Running timers' },
  receipts: { exportRows: exportReceipts, unfinishedLabel: 'Drafts' },
};

type Period = Pick<ExportOptions, 'from' | 'to'>;

interface CommandOptions extends ProjectOptions, Omit<ExportOptions, keyof Period> {
  month?: string;
  from?: string;
  to?: string;
  output?: string;
}

function parseMonth(text: string): string {
  if (!dateSchema.safeParse(getMonthStartDate(text)).success) {
    throw new InvalidArgumentError('Write YYYY-MM.');
  }
  return text;
}

function getPeriod({ month, from, to }: CommandOptions): Period {
  if (month !== undefined) return { from: getMonthStartDate(month), to: getMonthEndDate(month) };
  if (from === undefined || to === undefined) {
    throw new AdminError('Give --month, or both --from and --to.');
  }
  if (to < from) throw new AdminError(`--to (${to}) is before --from (${from}).`);
  return { from, to };
}

async function runExport(kind: keyof typeof EXPORTS, options: CommandOptions): Promise<void> {
  const { exportRows, unfinishedLabel } = EXPORTS[kind];
  const exportOptions = { ...options, ...getPeriod(options) };
  await runInProject(options.project, async (context) => {
    const { csv, rowCount, unfinishedCount } = await exportRows(context, exportOptions);
    if (options.output === undefined) process.stdout.write(csv);
    else await writeFile(options.output, csv);
    console.error(`Exported rows: ${rowCount}.`);
    if (unfinishedCount > 0) console.error(`${unfinishedLabel} left out: ${unfinishedCount}.`);
  });
}

export function addExportCommand(program: Command): void {
  program
    .command('export')
    .description("write a period's hours or receipts as CSV for Excel")
    .addArgument(new Argument('<kind>', 'what to export').choices(Object.keys(EXPORTS)))
    .addOption(createProjectOption())
    .addOption(
      new Option('--month <YYYY-MM>', 'the period, instead of --from and --to')
        .argParser(parseMonth)
        .conflicts(['from', 'to']),
    )
    .option('--from <date>', 'first date', toArgumentParser(parseDate))
    .option('--to <date>', 'last date, included', toArgumentParser(parseDate))
    .option('--email <email>', 'only this person', toArgumentParser(parseEmail))
    .addOption(
      new Option(
        '--locale <locale>',
        'regional settings of Excel: nl is ; and 1,5, en is , and 1.5',
      )
        .choices(localeSchema.options)
        .default('nl'),
    )
    .option('--output <file>', 'file to write, instead of standard output', resolveArgumentPath)
    .action(runExport);
}
