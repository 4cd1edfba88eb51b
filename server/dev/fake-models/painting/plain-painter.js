import { range } from 'es-toolkit';
import sharp from 'sharp';

const SIZE_DIVISOR = 2;
const HEAD_TOP = 0.56;
const HEAD_HEIGHT = 0.16;
const SCAN_WIDTH = 128;

function listHeadBoxes(subjectCount) {
  const width = Math.min(0.18, 0.6 / subjectCount);
  return range(subjectCount).map((index) => ({
    x: (index + 0.5) / subjectCount - width / 2,
    y: HEAD_TOP,
    width,
    height: HEAD_HEIGHT,
  }));
}

// The backdrop's channels stay below 160, so only a head is brighter than 200.
function drawPanel({ size, seed, subjects }) {
  const [width, height] = [size.width, size.height].map((side) => Math.round(side / SIZE_DIVISOR));
  const color = [0, 8, 16].map((shift) => ((seed >> shift) & 0xff) * 0.6);
  const heads = listHeadBoxes(subjects.length).map(
    (box) => `<rect x="${box.x}" y="${box.y}" width="${box.width}" height="${box.height}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 1 1" preserveAspectRatio="none" fill="#fff"><rect width="1" height="1" fill="rgb(${color.map(Math.round)})"/><rect y=".8" width="1" height=".1" fill="#000"/><rect y=".9" width="1" height=".1" fill="#ddd"/>${heads.join('')}</svg>`;
}

async function findHeadBoxes(image) {
  const pixels = await sharp(image)
    .resize(SCAN_WIDTH, SCAN_WIDTH, { fit: 'fill' })
    .extractChannel(0)
    .raw()
    .toBuffer();
  const rowOffset = Math.round((HEAD_TOP + HEAD_HEIGHT / 2) * SCAN_WIDTH) * SCAN_WIDTH;
  const isHead = (x) => pixels[rowOffset + x] > 200;
  return listHeadBoxes(range(1, SCAN_WIDTH).filter((x) => isHead(x) && !isHead(x - 1)).length);
}

/** Paints a white box for each head on a color that differs with the seed. Fast enough for tests. */
export function createPlainPainter() {
  return {
    paintPanel: (request) =>
      sharp(Buffer.from(drawPanel(request)))
        .png({ compressionLevel: 1 })
        .toBuffer(),
    prepareHeads() {},
    findHeadBoxes,
    closePainter() {},
  };
}
