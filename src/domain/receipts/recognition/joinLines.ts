import { meanBy, median } from 'es-toolkit/math';

import type { TextLine } from '../textLine';

/** Separates the lines that form one row, so that columns stay distinguishable from words. */
export const CELL_SEPARATOR = '  ';

const MAX_SLOPE = 0.08;
const SLOPE_STEP = 0.0025;
const SLOPE_SAMPLE_SIZE = 120;
/** The largest vertical distance between two centers in one row, as a ratio of the text height. */
const ROW_TOLERANCE_RATIO = 0.6;

interface Cell {
  text: string;
  centerX: number;
  centerY: number;
  width: number;
  height: number;
}

/** Joins lines at the same height into rows, top to bottom. Without boxes, each line is a row. */
export function joinLines(lines: TextLine[]): string[] {
  const textLines = lines.filter(({ text }) => text.trim() !== '');
  const cells = textLines.flatMap(createCell);
  if (cells.length < textLines.length) return textLines.flatMap(({ text }) => text.split('\n'));

  return groupIntoRows(removeSkew(cells, estimateSlope(cells))).map((row) =>
    row
      .sort((first, second) => first.centerX - second.centerX)
      .map(({ text }) => text)
      .join(CELL_SEPARATOR),
  );
}

function createCell({ text, box }: TextLine): Cell[] {
  if (!box || !(box.height > 0)) return [];
  const { x, y, width, height } = box;
  return [{ text, centerX: x + width / 2, centerY: y + height / 2, width, height }];
}

/** Returns the cells as they would be on a level page, sorted from top to bottom. */
function removeSkew(cells: Cell[], slope: number): Cell[] {
  return cells
    .map((cell) => ({
      ...cell,
      centerY: cell.centerY - slope * cell.centerX,
      // The axis-aligned box of a skewed line is taller than its text.
      height: Math.max(cell.height - Math.abs(slope) * cell.width, cell.height / 2),
    }))
    .sort((first, second) => first.centerY - second.centerY);
}

/** Finds the slope at which most lines align with a line beside them. */
function estimateSlope(cells: Cell[]): number {
  const sample = removeSkew(cells, 0).slice(0, SLOPE_SAMPLE_SIZE);
  const toleranceY = median(sample.map(({ height }) => height)) / 3;
  const scoreSlope = (slope: number): number => {
    const levelCells = removeSkew(sample, slope);
    return scoreAlignment(levelCells, toleranceY) * scoreHeightUniformity(levelCells);
  };

  // One aligned pair can be a coincidence, so a slope must improve on a level page by more.
  let best = { slope: 0, score: scoreSlope(0) + 1 };
  for (let slope = -MAX_SLOPE; slope <= MAX_SLOPE; slope += SLOPE_STEP) {
    const score = scoreSlope(slope);
    if (score > best.score) best = { slope, score };
  }
  return best.slope;
}

/** A wrong slope can align each amount with the next label, but it leaves the heights unequal. */
function scoreHeightUniformity(cells: Cell[]): number {
  const meanHeight = meanBy(cells, ({ height }) => height);
  return meanBy(cells, ({ height }) => Math.min(height / meanHeight, meanHeight / height));
}

function scoreAlignment(sortedCells: Cell[], toleranceY: number): number {
  return sortedCells.reduce((score, cell, index) => {
    const previousCell = sortedCells[index - 1];
    if (!previousCell || isSameColumn(previousCell, cell)) return score;
    return score + Math.max(0, 1 - (cell.centerY - previousCell.centerY) / toleranceY);
  }, 0);
}

function isSameColumn(first: Cell, second: Cell): boolean {
  const overlapWidth = (first.width + second.width) / 2 - Math.abs(first.centerX - second.centerX);
  return overlapWidth > Math.min(first.width, second.width) / 2;
}

function groupIntoRows(sortedCells: Cell[]): Cell[][] {
  const rows: Cell[][] = [];
  for (const cell of sortedCells) {
    const row = rows.at(-1);
    if (row?.[0] && isSameRow(row[0], cell)) row.push(cell);
    else rows.push([cell]);
  }
  return rows;
}

function isSameRow(upperCell: Cell, lowerCell: Cell): boolean {
  const toleranceY = Math.min(upperCell.height, lowerCell.height) * ROW_TOLERANCE_RATIO;
  return lowerCell.centerY - upperCell.centerY < toleranceY && !isSameColumn(upperCell, lowerCell);
}
