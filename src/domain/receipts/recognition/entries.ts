import { CELL_SEPARATOR } from './joinLines';
import { CARD_SLIP_KEYWORD, classifyLabel, ITEM_HEADER_KEYWORD, type LabelKind } from './labels';
import type { AmountMatch } from './numbers';
import type { Row } from './rows';

const MAX_LABEL_LENGTH = 50;
const CURRENCY = /\b(euro?|rm|usd|gbp|chf)\b/g;

/** A label and the amounts that follow it. A row can hold several entries. */
export interface Entry {
  kind: LabelKind;
  /** The magnitude of the last amount. */
  cents: number;
  isNegative: boolean;
  columnCents: number[];
  rowIndex: number;
  /** A card slip precedes this entry, so a total may be only the part that was paid by card. */
  followsCardSlip: boolean;
}

interface LabelledAmounts {
  label: string;
  amounts: AmountMatch[];
}

export function createEntries(rows: Row[]): Entry[] {
  const cardSlipIndex = rows.findIndex(({ text }) => CARD_SLIP_KEYWORD.test(text));
  return rows.flatMap((row, rowIndex) =>
    splitRow(row, rows[rowIndex - 1]).map(({ label, amounts }) => ({
      kind: classifyLabel(label.slice(-MAX_LABEL_LENGTH)),
      cents: amounts.at(-1)?.cents ?? 0,
      isNegative: amounts.at(-1)?.isNegative ?? false,
      columnCents: amounts.map(({ cents }) => cents),
      rowIndex,
      followsCardSlip: cardSlipIndex >= 0 && rowIndex > cardSlipIndex,
    })),
  );
}

export function isTotal({ kind }: Entry): boolean {
  return kind === 'total' || kind === 'payable';
}

function hasWord(text: string): boolean {
  return /[a-z]{3}/.test(text.replace(CURRENCY, ''));
}

function splitRow({ text, amounts }: Row, previousRow: Row | undefined): LabelledAmounts[] {
  const groups: LabelledAmounts[] = [];
  amounts.forEach((amount, index) => {
    const label = text.slice(amounts[index - 1]?.endIndex ?? 0, amount.startIndex);
    const group = groups.at(-1);
    if (group && !hasWord(label)) group.amounts.push(amount);
    else groups.push({ label, amounts: [amount] });
  });

  const [onlyGroup] = groups;
  if (!onlyGroup || groups.length > 1 || hasWord(onlyGroup.label)) return groups;
  const trailingText = text.slice(amounts.at(-1)?.endIndex);
  if (hasWord(trailingText)) return [{ label: trailingText, amounts }];
  return [{ label: findLabelAbove(previousRow, amounts.length), amounts: amounts.slice(-1) }];
}

/** Returns the label of the last of `amountCount` amounts that are printed below their labels. */
function findLabelAbove(row: Row | undefined, amountCount: number): string {
  if (!row || row.amounts.length > 0 || ITEM_HEADER_KEYWORD.test(row.text)) return '';
  return amountCount === 1 ? row.text : (row.text.split(CELL_SEPARATOR).at(-1) ?? '');
}
