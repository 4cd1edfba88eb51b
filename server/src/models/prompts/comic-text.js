/**
 * Returns the comic with each lettered text replaced by `mapText(text, { field, panelIndex,
 * balloonIndex })`. Empty captions and absent sound effects stay as they are.
 */
export function mapComicTexts(comic, mapText) {
  return {
    ...comic,
    title: mapText(comic.title, { field: 'title' }),
    panels: comic.panels.map((panel, panelIndex) => ({
      ...panel,
      captionText:
        panel.captionText && mapText(panel.captionText, { field: 'caption', panelIndex }),
      balloons: panel.balloons.map((balloon, balloonIndex) => ({
        ...balloon,
        text: mapText(balloon.text, { field: 'balloon', panelIndex, balloonIndex }),
      })),
      soundEffect:
        panel.soundEffect && mapText(panel.soundEffect, { field: 'soundEffect', panelIndex }),
    })),
  };
}

/** Every lettered text with its location, in the order in which mapComicTexts visits them. */
export function listComicTexts(comic) {
  const entries = [];
  mapComicTexts(comic, (text, location) => entries.push({ text, ...location }));
  return entries;
}

/** Returns the comic with `texts`, which are in the order of listComicTexts. */
export function replaceComicTexts(comic, texts) {
  const iterator = texts.values();
  return mapComicTexts(comic, () => iterator.next().value);
}
