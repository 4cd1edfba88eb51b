import { FULL_BOX, getRelativeBox, rotateBox } from './boxes';

export const NO_EDIT = { degrees: 0, cropBox: FULL_BOX };

const rotateBoxBy = (box, degrees) =>
  degrees % 360 === 0 ? box : rotateBoxBy(rotateBox(box), degrees - 90);

/** Converts `box` from fractions of a photo to fractions of the original of its `edit`. */
export function getOriginalBox(box, { edit: { degrees, cropBox } = NO_EDIT }) {
  const uncroppedBox = {
    x: cropBox.x + box.x * cropBox.width,
    y: cropBox.y + box.y * cropBox.height,
    width: box.width * cropBox.width,
    height: box.height * cropBox.height,
  };
  return rotateBoxBy(uncroppedBox, 360 - degrees);
}

/** The inverse of `getOriginalBox`. The result can extend beyond the photo. */
export const getEditedBox = (originalBox, { edit: { degrees, cropBox } = NO_EDIT }) =>
  getRelativeBox(rotateBoxBy(originalBox, degrees), cropBox);
