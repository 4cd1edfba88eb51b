// Functions that resolve to a revised copy of a comic, for publishComic.
import { difference, isEqual, isNil, omit, pick } from 'es-toolkit';
import { ApiError, assertValid } from '../http/api-error.js';
import { filterPanels, listPanelVersions } from './comic-status.js';
import { getPanel } from './owned-comic.js';
import {
  fitLettering,
  layOutBalloons,
  LETTERING_FIELDS,
  listPanelTexts,
} from './panel-lettering.js';

const listComicTexts = ({ title, dedication, panels }) =>
  [title, dedication, ...panels.flatMap(listPanelTexts)].filter(Boolean);

/** The texts of `revisedComic` that `comic` does not have, and that are therefore unchecked. */
export function listNewTexts(comic, revisedComic) {
  return difference(listComicTexts(revisedComic), listComicTexts(comic));
}

function reviseDetails(comic, changes) {
  const { coverPanelIndex } = changes;
  const doneIndexes = filterPanels(comic, 'done').map(({ index }) => index);
  assertValid(
    isNil(coverPanelIndex) || doneIndexes.includes(coverPanelIndex),
    `coverPanelIndex ${coverPanelIndex} is not the index of a done panel.`,
  );
  const revisedComic = { ...comic, ...changes };
  revisedComic.dedication ||= null;
  // The dedication is not on the page.
  revisedComic.isPageStale ||=
    revisedComic.title !== comic.title || revisedComic.coverPanelIndex !== comic.coverPanelIndex;
  return revisedComic;
}

function assertSpeakersExist({ subjects }, balloons) {
  for (const { speakerIndex } of balloons) {
    assertValid(
      speakerIndex === null || speakerIndex < subjects.length,
      `speakerIndex is ${speakerIndex}, but the comic has ${subjects.length} subjects.`,
    );
  }
}

function selectVersion(panel, versionId) {
  if (!versionId || versionId === panel.versionId) return panel;
  const version = listPanelVersions(panel).find(
    (item) => item.versionId === versionId.toLowerCase(),
  );
  assertValid(version, `versionId ${versionId} is not a version of panel ${panel.index}.`);
  return version;
}

const toStoredBalloon = (balloon) =>
  omit(balloon, balloon.box ? ['isPinned'] : ['isPinned', 'box']);

/** Returns the `panel` at the requested version, and the `lettering` that `changes` give it. */
export function resolvePanelEdit(comic, index, changes) {
  const panel = selectVersion(getPanel(comic, index), changes.versionId);
  const { captionText, balloons, soundEffect } = { ...panel, ...changes };
  assertSpeakersExist(comic, balloons);
  const lettering = {
    captionText,
    balloons: balloons.map(toStoredBalloon),
    soundEffect: soundEffect || null,
  };
  return { panel, lettering };
}

export function createOverflowError(panelIndex) {
  const message = `The lettering does not fit in panel ${panelIndex}.`;
  return Object.assign(new ApiError(422, 'text_does_not_fit', message), {
    details: { panelIndex },
  });
}

async function revisePanel(comic, index, changes) {
  const { panel, lettering } = resolvePanelEdit(comic, index, changes);
  const isSameVersion = comic.panels.includes(panel);
  if (isSameVersion && isEqual(lettering, pick(panel, LETTERING_FIELDS))) return comic;

  const { balloonBoxes, isFitting } = await fitLettering(comic, panel, lettering);
  if (!isFitting) throw createOverflowError(index);
  const panels = comic.panels.with(index, { ...panel, ...lettering, balloonBoxes });
  return { ...comic, panels, isPageStale: true };
}

/** Applies `changes` to panel `index`, or without one to the comic. Throws a 4xx for a bad edit. */
export async function applyEdit(comic, { index, changes }) {
  return index === undefined ? reviseDetails(comic, changes) : revisePanel(comic, index, changes);
}

/** Translated text has other lengths, so every balloon is positioned again. */
export async function applyTranslation(comic, { captionLang, title, panels }) {
  const translatedComic = { ...comic, captionLang, title, isPageStale: true };
  const translatedPanels = comic.panels.map(async (panel, index) => {
    const { captionText, balloons, soundEffect } = panels[index];
    const translatedPanel = {
      ...panel,
      captionText,
      balloons: balloons.map((balloon) => omit(balloon, ['box'])),
      soundEffect,
    };
    const balloonBoxes = await layOutBalloons(translatedComic, translatedPanel);
    return { ...translatedPanel, balloonBoxes };
  });
  return { ...translatedComic, panels: await Promise.all(translatedPanels) };
}
