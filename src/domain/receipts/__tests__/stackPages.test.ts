import { stackPages } from '../stackPages';

function createLine(text: string, y: number) {
  return { text, box: { x: 0, y, width: 100, height: 20 } };
}

describe('stackPages', () => {
  it('moves each page below the previous one, also after an empty page', () => {
    const pages = [[createLine('a', 100), createLine('b', 0)], [], [createLine('c', 0)]];
    expect(stackPages(pages).map(({ box }) => box?.y)).toEqual([100, 0, 140]);
  });

  it('keeps a line without a box', () => {
    const line = { text: 'a', box: null };
    expect(stackPages([[line], [line]])).toEqual([line, line]);
  });
});
