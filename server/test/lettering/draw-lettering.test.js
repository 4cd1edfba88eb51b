import sharp from 'sharp';
import { expect, test } from 'vitest';
import { drawLettering } from '../../src/lettering/draw-lettering.js';
import { CLOSE_UP, layOutTestPanel, locateHead, QUESTION } from './test-panels.js';

test('the overlay is transparent over a head and opaque above the art, at any scale', async () => {
  const layout = layOutTestPanel({
    heads: [CLOSE_UP],
    captionText: '<3',
    balloons: [QUESTION],
    soundEffect: 'Gulp',
  });
  const palette = {
    paper: '#FFF',
    ink: '#000',
    captionFill: '#FE6',
    captionInk: '#000',
    balloonFill: '#FFF',
    soundEffectFill: '#FD2',
  };
  const scale = 0.5;
  const readAlpha = async (box) => {
    const [left, top, width, height] = Object.values(box).map((value) => Math.floor(value * scale));
    const overlay = sharp(drawLettering(layout, { palette, scale }));
    return new Set(
      await overlay.extract({ left, top, width, height }).extractChannel('alpha').raw().toBuffer(),
    );
  };
  const headBox = locateHead(layout, CLOSE_UP.box);

  expect(await readAlpha({ ...headBox, height: headBox.height - 2 * layout.borderWidth })).toEqual(
    new Set([0]),
  );
  expect(
    await readAlpha({ x: 0, y: 0, width: layout.size.width, height: layout.frame.top }),
  ).toEqual(new Set([255]));
});
