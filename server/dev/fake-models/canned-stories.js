import { range } from 'es-toolkit';

export function writeCannedScript({ subjects, panelCount, language }) {
  const panels = range(panelCount).map((index) => ({
    scene: 'A walk in a sunny park.',
    shotType: 'medium',
    subjects: subjects.map(({ id }) => id),
    caption: `Caption ${index + 1} (${language.code})`,
  }));
  return { outline: 'A walk.', panels, title: 'A Walk' };
}

export function translateCannedComic({ title, captions, language }) {
  return { title, captions: captions.map((_, index) => `Caption ${index + 1} (${language.code})`) };
}
