import { parseReceipt } from '../parseReceipt';

const CHARACTER_WIDTH = 12;
const TEXT_HEIGHT = 20;
const ROW_HEIGHT = 30;
const PAGE_WIDTH = 600;

export function parseRows(...rows) {
  return parseReceipt(rows.map((text) => ({ text, box: null })));
}

/** Lays out [label, amount] pairs as OCR returns a skewed page: one column after the other. */
export function createSkewedLines(rows, slope) {
  const createLine = (text, x, rowIndex) => {
    const width = text.length * CHARACTER_WIDTH;
    const y = rowIndex * ROW_HEIGHT + Math.min(slope * x, slope * (x + width));
    return { text, box: { x, y, width, height: TEXT_HEIGHT + Math.abs(slope) * width } };
  };
  return [
    ...rows.map(([label], index) => createLine(label, 0, index)),
    ...rows.flatMap(([, amount], index) =>
      amount ? [createLine(amount, PAGE_WIDTH - amount.length * CHARACTER_WIDTH, index)] : [],
    ),
  ];
}
