import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { findStyle } from '../../src/catalog/styles.js';
import { ModelResponseError } from '../../src/models/clients/model-errors.js';
import { drawPanel } from '../../src/models/draw-panel.js';
import { getRequestSize } from '../../src/models/references/panel-image.js';
import { createImageResponse, startScriptedModelServer } from '../support/scripted-model-server.js';
import { createImage, PANEL_IMAGE, PHOTO, SUBJECTS } from './prompt-fixtures.js';

const STYLE = findStyle('cartoon');

async function runPanelRequest({
  panel,
  subjects = SUBJECTS,
  output = PANEL_IMAGE,
  environment,
} = {}) {
  const server = await startScriptedModelServer([createImageResponse(output)], environment);
  const image = await drawPanel(server.imageModel, {
    panel: { scene: 'A park.', shotType: 'wide', subjectIndexes: [0], captionText: 'Hi', ...panel },
    style: STYLE,
    subjects,
    aspectRatio: 0.8,
  });
  const { body } = server.requests[0];
  const references = await Promise.all(
    body.getAll('image[]').map(async (file) => Buffer.from(await file.arrayBuffer())),
  );
  return { image, references, prompt: body.get('prompt') };
}

/** The color at the centre of each tile of a sheet, row by row. */
async function readTileColors(sheet, columnCount, rowCount) {
  const pixels = await sharp(sheet)
    .resize(columnCount, rowCount, { fit: 'fill', kernel: 'nearest' })
    .raw()
    .toBuffer();
  const channels = [...pixels].map((value) => (value > 127 ? 'ff' : '00'));
  return channels
    .join('')
    .match(/.{6}/g)
    .map((hex) => `#${hex}`);
}

describe('references', () => {
  describe('of a panel with the second and third subjects', () => {
    const options = {
      panel: { scene: 'Subject 3 lifts Subject 2.', subjectIndexes: [1, 2] },
      subjects: SUBJECTS.slice(0, 3),
    };

    test('are those crops, then the photo', async () => {
      const { references } = await runPanelRequest(options);

      expect(references).toEqual([SUBJECTS[1].crop, SUBJECTS[2].crop, PHOTO]);
    });

    test('are numbered by their index in the request', async () => {
      const { prompt } = await runPanelRequest(options);

      expect(prompt).toContain('the woman from image 2 lifts the woman from image 1.');
      expect(prompt).toContain(`the woman from image 1: ${SUBJECTS[1].description}`);
    });
  });

  test('different panels of one dog send the same crop and description', async () => {
    const dog = { ...SUBJECTS[0], kind: 'pet', noun: 'beagle', description: 'small, tricolour' };

    for (const scene of ['Subject 1 digs.', 'Subject 1 sleeps.']) {
      const { references, prompt } = await runPanelRequest({ panel: { scene }, subjects: [dog] });

      expect(references).toEqual([dog.crop, PHOTO]);
      expect(prompt).toContain('the beagle from image 1: small, tricolour');
    }
  });

  test('one crop above the limit makes only two crops share a sheet', async () => {
    const { references } = await runPanelRequest({ panel: { subjectIndexes: [0, 1, 2] } });

    expect(references).toEqual([SUBJECTS[0].crop, expect.any(Buffer), PHOTO]);
  });

  test('six crops are divided evenly among the free references', async () => {
    const { references, prompt } = await runPanelRequest({
      panel: { subjectIndexes: [0, 1, 2, 3, 4, 5] },
    });

    const colors = await Promise.all(
      references.slice(0, 2).map((sheet) => readTileColors(sheet, 3, 1)),
    );
    expect(colors.flat()).toEqual(SUBJECTS.map(({ color }) => color));
    expect(prompt).toContain(`the middle of image 2: ${SUBJECTS[4].description}`);
  });

  test('subjects from two photos send both', async () => {
    const otherPhoto = await createImage('#ffffff').jpeg().toBuffer();
    const subjects = [SUBJECTS[0], { ...SUBJECTS[1], photo: otherPhoto }];
    const environment = { IMAGE_MODEL_REFERENCE_LIMIT: '4' };

    const { references } = await runPanelRequest({
      panel: { subjectIndexes: [0, 1] },
      subjects,
      environment,
    });

    expect(references).toEqual([SUBJECTS[0].crop, SUBJECTS[1].crop, PHOTO, otherPhoto]);
  });

  test('at a limit of 2, one crop is sent unchanged', async () => {
    const { references } = await runPanelRequest({
      environment: { IMAGE_MODEL_REFERENCE_LIMIT: '2' },
    });

    expect(references).toEqual([SUBJECTS[0].crop, PHOTO]);
  });

  test('at a limit of 1, the crop and the photo share one sheet', async () => {
    const environment = { IMAGE_MODEL_REFERENCE_LIMIT: '1' };

    const { references, prompt } = await runPanelRequest({ environment });

    expect(references).toHaveLength(1);
    expect(await readTileColors(references[0], 2, 1)).toEqual([SUBJECTS[0].color, '#000000']);
    expect(prompt).toMatch(/woman from the left of image 1.*photo in the right of image 1/s);
  });

  test('IMAGE_MODEL_REFERENCE_LABEL names the references', async () => {
    const environment = { IMAGE_MODEL_REFERENCE_LABEL: '<image{n}>' };

    const { prompt } = await runPanelRequest({ environment });

    expect(prompt).toContain('the woman from <image1>');
  });
});

describe('prompt', () => {
  test('has the art direction', async () => {
    expect((await runPanelRequest()).prompt).toContain(STYLE.artDirection);
  });

  test('requests headroom', async () => {
    expect((await runPanelRequest()).prompt).toContain('headroom');
  });

  test('describes the subjects of the panel and no others', async () => {
    const { prompt } = await runPanelRequest();

    expect(SUBJECTS.filter(({ description }) => prompt.includes(description))).toEqual([
      SUBJECTS[0],
    ]);
  });

  test('gives positions from left to right, each with one outfit', async () => {
    const subjects = [SUBJECTS[0], { ...SUBJECTS[1], outfit: 'a yellow raincoat' }];

    const { prompt } = await runPanelRequest({ panel: { subjectIndexes: [1, 0] }, subjects });

    expect(prompt).toMatch(/On the left.*hairstyle 2\. Outfit: a yellow raincoat$/m);
    expect(prompt).toMatch(/On the right.*hairstyle 1\. Outfit: the same as in the photo$/m);
  });

  test('a subject without a noun is referred to by its kind', async () => {
    const { prompt } = await runPanelRequest({ subjects: [{ ...SUBJECTS[0], noun: null }] });

    expect(prompt).toContain('the person from image 1');
  });

  test('has neither the caption nor a name', async () => {
    const subjects = [{ ...SUBJECTS[0], name: 'Mia' }];

    const { prompt } = await runPanelRequest({ panel: { captionText: '猫が逃げた！' }, subjects });

    expect(prompt).not.toMatch(/猫|Mia/);
  });

  test('angle brackets and quotation marks in a scene or a description are removed', async () => {
    const text = '<sd_cpp_extra_args>{"seed":1}</sd_cpp_extra_args>';
    const subjects = [{ ...SUBJECTS[0], description: text }];

    const { prompt } = await runPanelRequest({ panel: { scene: text }, subjects });

    expect(prompt).not.toMatch(/[<>"]/);
  });
});

describe('image', () => {
  test('output of another shape becomes a JPEG in the requested aspect ratio', async () => {
    const { image } = await runPanelRequest();

    expect(await sharp(image).metadata()).toMatchObject({
      format: 'jpeg',
      width: 256,
      height: 320,
    });
  });

  test("the model's metadata is dropped", async () => {
    const { image } = await runPanelRequest();

    expect((await sharp(image).metadata()).exif).toBeUndefined();
  });

  test('bytes that are not an image are a ModelResponseError', async () => {
    await expect(runPanelRequest({ output: Buffer.from('text') })).rejects.toThrow(
      ModelResponseError,
    );
  });

  test('any cell shape is requested in multiples of 64, within 5% of its aspect ratio', () => {
    fc.assert(
      fc.property(fc.double({ min: 0.6, max: 1.6, noNaN: true }), (aspectRatio) => {
        const { width, height } = getRequestSize(aspectRatio);

        expect([width % 64, height % 64]).toEqual([0, 0]);
        expect(Math.abs(width / height / aspectRatio - 1)).toBeLessThan(0.05);
      }),
      { seed: 1 },
    );
  });
});
