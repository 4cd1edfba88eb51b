import { expect, test } from 'vitest';
import { PAGE_GRIDS } from '../../src/infrastructure/api-contract.js';
import { getPanelAspectRatio } from '../../src/page-composition/page-layout.js';

test.each(Object.keys(PAGE_GRIDS))(
  'the art of %s panels has the ratio that openapi.yaml states',
  (key) => {
    expect(getPanelAspectRatio(Number(key))).toBeCloseTo(PAGE_GRIDS[key].artAspectRatio, 2);
  },
);
