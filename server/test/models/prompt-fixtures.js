import sharp from 'sharp';

const CROP_COLOURS = ['#ff0000', '#00ff00', '#0000ff', '#ffff00', '#ff00ff', '#00ffff'];

export function createImage(background, { width = 96, height = 96 } = {}) {
  return sharp({ create: { width, height, channels: 3, background } });
}

export const PHOTO = await createImage('#000000').jpeg().toBuffer();

/** Six people, each with a crop of one pure colour. */
export const SUBJECTS = await Promise.all(
  CROP_COLOURS.map(async (colour, index) => ({
    kind: 'person',
    description: `adult in outfit ${index + 1}`,
    colour,
    crop: await createImage(colour).jpeg().toBuffer(),
  })),
);

export const SAFE_VERDICT = { category: 'none', verdict: 'safe' };

/** A valid reply to the script prompt, in which every panel has the `panel` overrides. */
export function createScriptReply(panelCount, panel = {}) {
  return {
    outline: 'A picnic goes wrong.',
    panels: Array.from({ length: panelCount }, (_, index) => ({
      scene: 'Subject 1 opens a wicker basket.',
      shotType: 'medium',
      subjects: ['Subject 1'],
      caption: `Caption ${index + 1}`,
      ...panel,
    })),
    title: 'The Picnic',
  };
}

/** The parsed user message of a recorded chat request. */
export function getInput({ body }) {
  return JSON.parse(body.messages[1].content.at(-1).text);
}

/** The images of a recorded chat request. */
export function getImages({ body }) {
  return body.messages[1].content
    .slice(0, -1)
    .map((part) => Buffer.from(part.image_url.url.split(',')[1], 'base64'));
}
