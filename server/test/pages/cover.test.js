import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { layOutCover } from '../../src/pages/cover-layout.js';
import { findCoverPanel } from '../../src/pages/cover-panel.js';
import { PAPER_SIZES } from '../../src/pages/page-layout.js';
import { projectBox } from '../../src/pages/rectangles.js';

const createHead = (subjectIndex, y = 0.3) => ({
  subjectIndex,
  box: { x: 0.1 + 0.3 * subjectIndex, y, width: 0.2, height: 0.2 },
});

describe('findCoverPanel', () => {
  const findCoverIndex = (headsOfPanels, coverPanelIndex = null) => {
    const panels = headsOfPanels.map((heads, index) => ({
      index,
      imageKey: heads && 'key',
      heads: heads ?? [],
    }));
    return findCoverPanel({ coverPanelIndex, panels }).index;
  };

  test('returns the chosen panel', () => {
    expect(findCoverIndex([[], [createHead(0)]], 0)).toBe(0);
  });

  test('prefers the panel with the most subjects', () => {
    expect(findCoverIndex([[], [createHead(0, 0), createHead(1)], [createHead(0)]])).toBe(1);
  });

  test('prefers room for the title', () => {
    expect(findCoverIndex([[], [createHead(0, 0.3)], [createHead(0, 0.05)]])).toBe(1);
  });

  test('prefers the ending among equal panels', () => {
    expect(findCoverIndex([[], [], []])).toBe(2);
  });

  test('never returns a panel without art', () => {
    expect(findCoverIndex([[], null], 1)).toBe(0);
  });
});

describe('layOutCover', () => {
  test('fills the cover with tall art that has room for the title', () => {
    const panel = { artAspectRatio: 0.76, heads: [createHead(0)] };

    expect(layOutCover(PAPER_SIZES.a4, panel, {}).frame).toMatchObject({ top: 0, width: 2480 });
  });

  test('keeps the title above art whose heads are unknown', () => {
    const { title, art } = layOutCover(PAPER_SIZES.a4, { artAspectRatio: 0.76, heads: [] }, {});

    expect(title.top + title.height).toBeLessThan(art.top);
  });

  test('shows every head whole and below the title, in a frame that the art covers', () => {
    const createFraction = (min, max) => fc.double({ min, max, noNaN: true });
    const head = fc
      .record({
        x: createFraction(0, 1),
        y: createFraction(0, 1),
        width: createFraction(0.05, 1),
        height: createFraction(0.05, 1),
      })
      .map((box) => ({ box: { ...box, x: box.x * (1 - box.width), y: box.y * (1 - box.height) } }));
    const input = fc.record({
      size: fc.constantFrom(...Object.values(PAPER_SIZES)),
      panel: fc.record({
        artAspectRatio: createFraction(0.66, 1.5),
        heads: fc.array(head, { maxLength: 6 }),
      }),
      needsBackdrop: fc.boolean(),
    });
    const getBottom = ({ top, height }) => top + height;

    const property = fc.property(input, ({ size, panel, needsBackdrop }) => {
      const { art, frame, title } = layOutCover(size, panel, { needsBackdrop });

      expect(getBottom(art)).toBeGreaterThan(getBottom(frame) - 1);
      for (const { box } of panel.heads) {
        const rectangle = projectBox(box, art);
        expect(rectangle.top).toBeGreaterThan(Math.max(getBottom(title), frame.top) - 1);
        expect(getBottom(rectangle)).toBeLessThan(getBottom(frame) + 1);
      }
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
