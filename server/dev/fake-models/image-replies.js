import sharp from 'sharp';
import { interpretPanelRequest } from './interpret-panel-request.js';

const TINY_IMAGE_SIZE = 64;

/** The image for a parsed request, altered by the `action` of a failure rule. */
export async function createPanelImage(request, action, painter) {
  if (action === 'unchanged-photo') return request.images.at(-1);
  if (action === 'blank-image') {
    return sharp({ create: { ...request.size, channels: 3, background: 'black' } })
      .png()
      .toBuffer();
  }
  const image = await painter.paintPanel(await interpretPanelRequest(request));
  if (action !== 'tiny-image') return image;
  return sharp(image).resize(TINY_IMAGE_SIZE, TINY_IMAGE_SIZE).toBuffer();
}
