import { openImage, readImage } from '../../illustration/raster/image.js';

// A tilted figure sinks this far, so that its lower corners stay out of view.
const SINK_FRACTION = 0.03;

/**
 * Returns a sharp overlay of `figure` in `slot` of a panel of `size`. The figure's last row is
 * repeated down to the panel's edge, so that a tilted or raised torso never floats.
 */
export async function placeFigure(figure, slot, size) {
  // A lying pet would be tiny at the width of an upright figure.
  const widthFactor = Math.max(1, figure.width / figure.height) ** 0.4;
  const scale = Math.min(
    (widthFactor * slot.width * size.width) / figure.width,
    (slot.height * size.height) / figure.height,
  );
  const width = Math.round(figure.width * scale);
  const height = Math.round(figure.height * scale);
  const visibleHeight = height * (1 + slot.lift - SINK_FRACTION);
  const bottom = Math.round(height * Math.max(0, slot.lift) + width * 0.2);

  const extended = await readImage(
    openImage(figure)
      .resize(width, height)
      .flop(slot.isMirrored)
      .extend({ bottom, extendWith: 'copy' }),
  );
  const tilted = await readImage(openImage(extended).rotate(slot.tilt, { background: '#0000' }));
  const left = Math.round(slot.x * size.width - tilted.width / 2);
  const top = Math.round(size.height - visibleHeight - (tilted.height - extended.height) / 2);

  // sharp rejects an overlay that is larger than the panel.
  const region = { left: Math.max(0, -left), top: Math.max(0, -top) };
  region.width = Math.min(tilted.width, size.width - left) - region.left;
  region.height = Math.min(tilted.height, size.height - top) - region.top;
  return {
    input: await openImage(tilted).extract(region).raw().toBuffer(),
    raw: { width: region.width, height: region.height, channels: 4 },
    left: Math.max(0, left),
    top: Math.max(0, top),
  };
}
