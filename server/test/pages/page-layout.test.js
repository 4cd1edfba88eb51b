import { expect, test } from 'vitest';
import { PAGE_GRIDS } from '../../src/http/api-contract.js';
import { getPanelAspectRatio } from '../../src/pages/page-layout.js';

test.each(Object.keys(PAGE_GRIDS))(
  'the art of %s panels has the ratio that openapi.yaml states',
  (key) => {
    expect(getPanelAspectRatio(Number(key))).toBeCloseTo(PAGE_GRIDS[key].artAspectRatio, 2);
  },
);
