import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { startFakeModelServer } from '../../dev/fake-models/fake-model-server.js';
import { interpretPanelRequest } from '../../dev/fake-models/interpret-panel-request.js';
import { findStyle } from '../../src/catalog/styles.js';
import { requestPanelImage } from '../../src/models/draw-panel.js';
import { createModelClients } from '../support/model-clients.js';
import { SUBJECTS } from './prompt-fixtures.js';

const fake = await startFakeModelServer();
afterAll(fake.closeServer);

const subjects = SUBJECTS.with(2, { ...SUBJECTS[2], kind: 'pet', outfit: 'a red cape' });

async function interpretPanel(subjectIndexes, environment) {
  await requestPanelImage(createModelClients(fake.url, environment).imageModel, {
    panel: { scene: 'Subject 1 chases Subject 3.', shotType: 'action', subjectIndexes },
    style: findStyle('anime'),
    subjects,
    aspectRatio: 1,
  });
  return interpretPanelRequest(fake.requests.at(-1));
}

async function readColor(image) {
  const pixel = await sharp(image).resize(1, 1).raw().toBuffer();
  return `#${Array.from(pixel, (value) => (value > 127 ? 'ff' : '00')).join('')}`;
}

test('the fake reads the panel from the prompt, with subjects numbered from the left', async () => {
  expect(await interpretPanel([2, 0])).toMatchObject({
    styleId: 'anime',
    shotType: 'action',
    scene: 'Subject 2 chases Subject 1.',
    subjects: [
      { kind: 'pet', outfit: 'a red cape' },
      { kind: 'person', outfit: '' },
    ],
  });
});

test.each(['1', '2', '3', '7'])(
  'at a limit of %s, the fake finds the crop of each subject',
  async (limit) => {
    const indexes = [5, 2, 0, 1, 4, 3];

    const panel = await interpretPanel(indexes, {
      IMAGE_MODEL_REFERENCE_LIMIT: limit,
      IMAGE_MODEL_REFERENCE_LABEL: '<image{n}>',
    });

    const colors = await Promise.all(panel.subjects.map(({ crop }) => readColor(crop)));
    expect(colors).toEqual(indexes.map((index) => SUBJECTS[index].color));
  },
);
