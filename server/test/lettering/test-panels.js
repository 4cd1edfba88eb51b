import { PAGE_GRIDS } from '../../src/http/api-contract.js';
import { layOutLettering } from '../../src/lettering/lay-out-lettering.js';
import { getLetteringFontSize } from '../../src/lettering/lettering-sizes.js';

const GRID_WIDTH = 2244;
const GUTTER = 32;

export const LEFT_HEAD = { subjectIndex: 0, box: { x: 0.12, y: 0.45, width: 0.2, height: 0.25 } };
export const RIGHT_HEAD = { subjectIndex: 1, box: { x: 0.68, y: 0.45, width: 0.2, height: 0.25 } };
export const HEADS = [LEFT_HEAD, RIGHT_HEAD];
export const ANSWER = { speakerIndex: 1, kind: 'thought', text: 'Stay calm.' };
export const CLOSE_UP = { subjectIndex: 0, box: { x: 0.1, y: 0.05, width: 0.8, height: 0.7 } };
export const QUESTION = { speakerIndex: 0, kind: 'speech', text: 'Who took the tuna?' };

/** Lays out a panel in a cell of the page with `panelCount` panels. */
export function layOutTestPanel({ panelCount = 6, ...panel }) {
  const { columnCount, artAspectRatio } = PAGE_GRIDS[panelCount];
  const width = Math.floor((GRID_WIDTH - (columnCount - 1) * GUTTER) / columnCount);
  return layOutLettering({
    size: { width, height: Math.round(width / artAspectRatio) },
    fontSize: getLetteringFontSize(panelCount),
    language: 'en',
    subjectNames: ['Ellie', 'Comet'],
    ...panel,
  });
}

/** Where `box`, in fractions of the art, is in the cell of `layout`, in pixels. */
export function locateHead({ art }, { x, y, width, height }) {
  return {
    x: art.left + x * art.width,
    y: art.top + y * art.height,
    width: width * art.width,
    height: height * art.height,
  };
}
