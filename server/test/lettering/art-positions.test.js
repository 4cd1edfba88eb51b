import { describe, expect, test } from 'vitest';
import { ANSWER, CLOSE_UP, HEADS, layOutTestPanel, QUESTION } from './test-panels.js';

function getBottom({ y, height }) {
  return y + height;
}

describe('the art', () => {
  test('fills the cell when there is room above the heads', () => {
    const layout = layOutTestPanel({
      heads: HEADS,
      captionText: 'Midnight.',
      balloons: [QUESTION, ANSWER],
    });

    expect(layout.frame).toEqual({ left: 0, top: 0, ...layout.size });
  });

  test('moves down when a head fills it', () => {
    const layout = layOutTestPanel({ heads: [CLOSE_UP], balloons: [QUESTION] });

    expect(layout.frame.top).toBeGreaterThanOrEqual(3 * layout.fontSize);
    expect(layout.balloons[0].tail).toBeDefined();
  });

  test('is not covered when no head is known', () => {
    const { frame, balloons, soundEffect } = layOutTestPanel({
      heads: [],
      balloons: [QUESTION],
      soundEffect: 'Bang',
    });

    expect(getBottom(balloons[0].bounds)).toBeLessThan(frame.top);
    expect(getBottom(soundEffect.bounds)).toBeLessThan(frame.top);
  });

  test('is enlarged when it is only a little shorter than the cell', () => {
    const layout = layOutTestPanel({ heads: HEADS, artAspectRatio: 1.22 });

    expect(layout.frame).toEqual({ left: 0, top: 0, ...layout.size });
  });

  test('aligns with the bottom edge, below a caption band, when it is much shorter', () => {
    const { art, size, caption, borderWidth } = layOutTestPanel({
      artAspectRatio: 1.48,
      captionText: 'Later.',
    });

    expect(art.top + art.height).toBe(size.height);
    expect(caption.bounds).toEqual({
      x: 0,
      y: 0,
      width: size.width,
      height: art.top + borderWidth,
    });
  });
});
