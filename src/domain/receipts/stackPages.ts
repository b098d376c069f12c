import { maxBy } from 'es-toolkit/array';

import type { TextLine } from './textLine';

function getBottom({ box }: TextLine): number {
  return box === null ? 0 : box.y + box.height;
}

/** Each page has its own coordinates. Moves each page's lines below those of the previous page. */
export function stackPages(pages: TextLine[][]): TextLine[] {
  let offsetY = 0;
  return pages.flatMap((page) => {
    const lines = page.map(({ text, box }) => ({
      text,
      box: box && { ...box, y: box.y + offsetY },
    }));
    const lastLine = maxBy(lines, getBottom);
    if (lastLine?.box) offsetY = getBottom(lastLine) + lastLine.box.height;
    return lines;
  });
}
