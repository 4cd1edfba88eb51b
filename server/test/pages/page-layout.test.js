import { expect, test } from 'vitest';
import { getPageLayout, getPanelAspectRatio } from '../../src/pages/page-layout.js';

test.each([4, 6, 9, 12, 16])(
  'a cell of %i panels has the aspect ratio at which its art is requested',
  (panelCount) => {
    const { width, height } = getPageLayout(panelCount).cellSize;

    expect(Math.abs(width / height - getPanelAspectRatio(panelCount))).toBeLessThan(0.01);
  },
);
