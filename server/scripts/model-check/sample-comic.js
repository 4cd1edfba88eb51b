import { readFile } from 'node:fs/promises';
import { range } from 'es-toolkit';
import { findStyle } from '../../src/catalog/styles.js';
import { PAGE_GRIDS, PHOTO_LIMITS } from '../../src/http/api-contract.js';

const readAsset = (name) => readFile(new URL(`../../assets/model-check/${name}`, import.meta.url));

export const PHOTO = await readAsset('photo.jpg');

const SUBJECT = {
  kind: 'person',
  noun: 'woman',
  description: 'adult, light skin, short light brown hair',
  outfit: 'an orange space suit',
  crop: await readAsset('crop.jpg'),
  photo: PHOTO,
};

/** As many as a photo can have, since the largest request is the one that a server rejects. */
export const SUBJECTS = range(PHOTO_LIMITS.maxSubjectCount).map(() => SUBJECT);

export const STORY_TEXT = 'The crew lands on the Moon and has forgotten the sandwiches';

export const PANEL_REQUEST = {
  panel: {
    scene: 'The crew stands on the Moon and stares into an empty lunch box.',
    shotType: 'wide',
    subjectIndexes: [...SUBJECTS.keys()],
  },
  style: findStyle('cartoon'),
  subjects: SUBJECTS,
  aspectRatio: PAGE_GRIDS[4].artAspectRatio,
};

export const COMIC = {
  title: 'Lunch on the Moon',
  subjectNames: [],
  panels: [
    ['Three days of flight.', 'Who has the sandwiches?'],
    ['A long silence.', 'I packed the flag.'],
    ['Ground control is informed.', 'We have a problem.'],
    ['The Moon is not made of cheese.', 'It was worth a try.'],
  ].map(([captionText, text]) => ({ captionText, balloons: [{ text }], soundEffect: null })),
};
