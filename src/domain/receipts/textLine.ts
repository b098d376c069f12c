/** One line of recognized text. `box` is in pixels from the top left, with pages stacked. */
export interface TextLine {
  text: string;
  box: { x: number; y: number; width: number; height: number } | null;
}
