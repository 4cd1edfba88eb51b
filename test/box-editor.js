import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

// In this stage, the fake 2000 x 1000 photo is shown at IMAGE_SIZE.
const STAGE_SIZE = { width: 464, height: 600 };
const IMAGE_SIZE = { width: 400, height: 200 };

const getStagePoint = ({ x, y }) => ({
  x: (STAGE_SIZE.width - IMAGE_SIZE.width) / 2 + x * IMAGE_SIZE.width,
  y: (STAGE_SIZE.height - IMAGE_SIZE.height) / 2 + y * IMAGE_SIZE.height,
});

/** Drags between two points, in fractions of the unrotated photo. */
export async function dragOnPhoto(startPoint, endPoint) {
  const layoutEvent = { nativeEvent: { layout: STAGE_SIZE } };
  fireEvent(await screen.findByTestId('box-stage'), 'layout', layoutEvent);
  // The gesture's handlers are attached in a later task.
  await act(async () => {});
  const [start, end] = [startPoint, endPoint].map(getStagePoint);
  const events = [
    { ...start, translationX: 0, translationY: 0 },
    { ...end, translationX: end.x - start.x, translationY: end.y - start.y },
  ];
  await act(async () => fireGestureHandler(getByGestureTestId('box-drag'), events));
}

/** Matches a box within rounding. */
export const matchBox = (box) =>
  Object.fromEntries(Object.entries(box).map(([field, value]) => [field, expect.closeTo(value)]));
