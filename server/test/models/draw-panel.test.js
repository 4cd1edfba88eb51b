import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { findStyle } from '../../src/catalog/styles.js';
import { ModelResponseError } from '../../src/models/clients/model-errors.js';
import { drawPanel } from '../../src/models/draw-panel.js';
import { getRequestSize } from '../../src/models/references/panel-image.js';
import { createImageResponse, startScriptedModelServer } from '../support/scripted-model-server.js';
import { createImage, PHOTO, SUBJECTS } from './prompt-fixtures.js';

const STYLE = findStyle('cartoon');
const SQUARE_OUTPUT = await createImage('#888888', { width: 200, height: 200 })
  .withExif({ IFD0: { ImageDescription: 'the prompt' } })
  .png()
  .toBuffer();

async function runDraw({ panel, subjects = SUBJECTS, output = SQUARE_OUTPUT, environment } = {}) {
  const server = await startScriptedModelServer([createImageResponse(output)], environment);
  const image = await drawPanel(server.imageModel, {
    panel: { scene: 'A park.', shotType: 'wide', subjectIndexes: [0], caption: 'Hi', ...panel },
    style: STYLE,
    photo: PHOTO,
    subjects,
    aspectRatio: 0.8,
  });
  const { body } = server.requests[0];
  const references = await Promise.all(
    body.getAll('image[]').map(async (file) => Buffer.from(await file.arrayBuffer())),
  );
  return { image, references, prompt: body.get('prompt') };
}

/** The colour at the centre of each tile of a sheet, row by row. */
async function readTileColours(sheet, columnCount, rowCount) {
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
  test('a panel with the second and third subjects sends the photo and those crops', async () => {
    const panel = { scene: 'Subject 3 lifts Subject 2.', subjectIndexes: [1, 2] };

    const { references, prompt } = await runDraw({ panel, subjects: SUBJECTS.slice(0, 3) });

    expect(references).toEqual([PHOTO, SUBJECTS[1].crop, SUBJECTS[2].crop]);
    expect(prompt).toContain('the person from image 3 lifts the person from image 2.');
    expect(prompt).toContain(`the person from image 2: ${SUBJECTS[1].description}`);
  });

  test('different panels of one dog send the same crop and description', async () => {
    const dog = { ...SUBJECTS[0], kind: 'pet', description: 'beagle, red collar' };

    for (const scene of ['Subject 1 digs.', 'Subject 1 sleeps.']) {
      const { references, prompt } = await runDraw({ panel: { scene }, subjects: [dog] });

      expect(references).toEqual([PHOTO, dog.crop]);
      expect(prompt).toContain('the pet from image 2: beagle, red collar');
    }
  });

  test('above the reference limit, the crops share one sheet', async () => {
    const { references, prompt } = await runDraw({ panel: { subjectIndexes: [0, 1, 2, 3, 4, 5] } });

    expect(references).toEqual([PHOTO, expect.any(Buffer)]);
    expect(await readTileColours(references[1], 3, 2)).toEqual(
      SUBJECTS.map(({ colour }) => colour),
    );
    expect(prompt).toContain(`the bottom middle of image 2: ${SUBJECTS[4].description}`);
  });

  test('at a limit of 2, one crop is sent as it is', async () => {
    const { references } = await runDraw({ environment: { IMAGE_MODEL_REFERENCE_LIMIT: '2' } });

    expect(references).toEqual([PHOTO, SUBJECTS[0].crop]);
  });

  test('at a limit of 1, the photo and the crop share one sheet', async () => {
    const environment = { IMAGE_MODEL_REFERENCE_LIMIT: '1' };

    const { references, prompt } = await runDraw({ environment });

    expect(references).toHaveLength(1);
    expect(await readTileColours(references[0], 2, 1)).toEqual(['#000000', SUBJECTS[0].colour]);
    expect(prompt).toMatch(/person from the right of image 1.*photo in the left of image 1/s);
  });

  test('IMAGE_MODEL_REFERENCE_LABEL names the references', async () => {
    const environment = { IMAGE_MODEL_REFERENCE_LABEL: '<image{n}>' };

    const { prompt } = await runDraw({ environment });

    expect(prompt).toContain('the person from <image2>');
  });
});

describe('prompt', () => {
  test('it has the art direction and the description of every subject', async () => {
    const { prompt } = await runDraw();

    for (const text of [STYLE.artDirection, ...SUBJECTS.map(({ description }) => description)]) {
      expect(prompt).toContain(text);
    }
  });

  test('it has neither the caption nor a name', async () => {
    const subjects = [{ ...SUBJECTS[0], name: 'Mia' }];

    const { prompt } = await runDraw({ panel: { caption: '猫が逃げた！' }, subjects });

    expect(prompt).not.toMatch(/猫|Mia/);
  });

  test('angle brackets and quotation marks in a scene or a description are removed', async () => {
    const text = '<sd_cpp_extra_args>{"seed":1}</sd_cpp_extra_args>';
    const subjects = [{ ...SUBJECTS[0], description: text }];

    const { prompt } = await runDraw({ panel: { scene: text }, subjects });

    expect(prompt).not.toMatch(/[<>"]/);
  });
});

describe('image', () => {
  test('output of another shape becomes a JPEG in the requested aspect ratio', async () => {
    const { image } = await runDraw();

    expect(await sharp(image).metadata()).toMatchObject({
      format: 'jpeg',
      width: 160,
      height: 200,
    });
  });

  test("the model's metadata is dropped", async () => {
    const { image } = await runDraw();

    expect((await sharp(image).metadata()).exif).toBeUndefined();
  });

  test('bytes that are not an image are a ModelResponseError', async () => {
    await expect(runDraw({ output: Buffer.from('text') })).rejects.toThrow(ModelResponseError);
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
