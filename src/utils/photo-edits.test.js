import { getEditedBox, getOriginalBox } from './photo-edits';

const BOX = { x: 0.25, y: 0.5, width: 0.125, height: 0.25 };
const CROP_BOX = { x: 0.125, y: 0.25, width: 0.5, height: 0.25 };

test('getEditedBox rotates before it crops', () => {
  const photo = { edit: { degrees: 90, cropBox: CROP_BOX } };

  expect(getEditedBox(BOX, photo)).toEqual({ x: 0.25, y: 0, width: 0.5, height: 0.5 });
});

test.each([0, 90, 180, 270])('getOriginalBox inverts getEditedBox at %i degrees', (degrees) => {
  const photo = { edit: { degrees, cropBox: CROP_BOX } };

  expect(getOriginalBox(getEditedBox(BOX, photo), photo)).toEqual(BOX);
});
