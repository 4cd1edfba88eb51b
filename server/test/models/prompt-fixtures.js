import sharp from 'sharp';
import { writeScript } from '../../src/models/prompts/write-script.js';
import { createChatResponse, startScriptedModelServer } from '../support/scripted-model-server.js';

const CROP_COLORS = ['#ff0000', '#00ff00', '#0000ff', '#ffff00', '#ff00ff', '#00ffff'];

export function createImage(background, { width = 96, height = 96 } = {}) {
  return sharp({ create: { width, height, channels: 3, background } });
}

export const PHOTO = await createImage('#000000').jpeg().toBuffer();

/** Six people, each with a crop of one pure color. */
export const SUBJECTS = await Promise.all(
  CROP_COLORS.map(async (color, index) => ({
    kind: 'person',
    description: `adult with hairstyle ${index + 1}`,
    noun: 'woman',
    photo: PHOTO,
    color,
    crop: await createImage(color).jpeg().toBuffer(),
  })),
);

/** An image of the SVG `shapes`, on a canvas of 100 by 100 units. */
export function drawShapes(background, shapes, size = 320) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100"><rect width="100" height="100" fill="${background}"/>${shapes}</svg>`;
  return sharp(Buffer.from(svg));
}

export const PANEL_IMAGE = await drawShapes('#88aacc', '<circle cx="50" cy="60" r="20"/>')
  .withExif({ IFD0: { ImageDescription: 'the prompt' } })
  .png()
  .toBuffer();

export const SAFE_VERDICT = { category: 'none', verdict: 'safe' };

/** A valid reply to the script prompt, in which every panel has the `panel` overrides. */
export function createScriptReply(panelCount, panel = {}) {
  return {
    outline: 'A picnic goes wrong.',
    outfits: ['a yellow raincoat'],
    panels: Array.from({ length: panelCount }, (_, index) => ({
      scene: 'Subject 1 opens a wicker basket.',
      shotType: 'medium',
      subjects: ['Subject 1'],
      summary: 'The basket is opened.',
      caption: `Caption ${index + 1}`,
      balloons: [],
      soundEffect: '',
      ...panel,
    })),
    title: 'The Picnic',
  };
}

/** Writes a script through a server that responds with `replies` in order. */
export async function runScript(replies, options) {
  const { storyModel, requests } = await startScriptedModelServer(
    replies.map((reply) => createChatResponse(reply)),
  );
  const script = await writeScript(storyModel, {
    storyText: 'A picnic goes wrong',
    subjects: SUBJECTS.slice(0, 1),
    panelCount: 4,
    captionLang: 'en',
    ...options,
  });
  return { script, requests };
}

/** The parsed user message of a recorded chat request. */
export function getInput({ body }) {
  return JSON.parse(body.messages[1].content.find(({ text }) => text?.startsWith('{')).text);
}

/** The images of a recorded chat request. */
export function getImages({ body }) {
  return body.messages[1].content
    .filter(({ type }) => type === 'image_url')
    .map((part) => Buffer.from(part.image_url.url.split(',')[1], 'base64'));
}
