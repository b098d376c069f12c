import { z } from 'zod';

import { ACCOUNT_INPUT_SCHEMAS } from '../../src/domain/api/accounts';
import { employmentSchema, roleSchema } from '../../src/domain/schemas/user';
import { allowColumn, parseCsvTable, requireColumn, type RowOf } from './csvTable';
import { parseDate } from './dateValues';
import { parseDecimal } from './numberValues';
import { type NumberedRow, quoteValue, ValueError } from './problems';
import { checkUniqueRows } from './rowKeys';
import { createChoiceParser, parseEmail, parseName, parsePhone } from './textValues';

const hoursPerWeekSchema = ACCOUNT_INPUT_SCHEMAS.createAccount.shape.contract.shape.hoursPerWeek;

export function parseHoursPerWeek(text: string): number {
  const result = hoursPerWeekSchema.safeParse(parseDecimal(text));
  if (result.success) return result.data;
  const [cause] = z.flattenError(result.error).formErrors;
  throw new ValueError(`${quoteValue(text)} is not a number of hours in a week (${cause})`);
}

const USER_COLUMNS = {
  email: requireColumn(parseEmail),
  name: requireColumn(parseName),
  role: requireColumn(createChoiceParser(roleSchema.options)),
  employment: requireColumn(createChoiceParser(employmentSchema.options)),
  contractHoursPerWeek: allowColumn(parseHoursPerWeek),
  contractStartDate: allowColumn(parseDate),
  leaveBalanceHours: allowColumn(parseDecimal),
  phone: allowColumn(parsePhone, null),
};

export type UserRow = RowOf<typeof USER_COLUMNS>;

function checkContract(row: UserRow): UserRow {
  if (row.contractStartDate !== undefined && row.contractHoursPerWeek === undefined) {
    throw new ValueError('a value is required with contractStartDate', 'contractHoursPerWeek');
  }
  return row;
}

export function parseUserRows(text: string): NumberedRow<UserRow>[] {
  const rows = parseCsvTable(text, USER_COLUMNS, checkContract);
  return checkUniqueRows(rows, { keyColumns: ['email'], getKey: ({ email }) => email });
}
