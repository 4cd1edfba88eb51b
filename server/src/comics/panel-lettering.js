import { layOutPanel } from '../pages/letter-panel.js';

export const LETTERING_FIELDS = ['captionText', 'balloons', 'soundEffect'];

export function listPanelTexts({ captionText, balloons, soundEffect }) {
  return [captionText, ...balloons.map(({ text }) => text), soundEffect].filter(Boolean);
}

const getTextLength = (panel) => listPanelTexts(panel).join('').length;

const listBalloonBoxes = (layout) => layout.balloons.map(({ box }) => box);

/** Returns the box of each of the panel's balloons. */
export const layOutBalloons = (comic, panel) => listBalloonBoxes(layOutPanel(comic, panel));

/**
 * Lays `panel` out with a user's `lettering`. Returns { layout, balloonBoxes, isFitting }, where
 * `isFitting` says whether the edit is accepted.
 */
export function fitLettering(comic, panel, lettering) {
  const layout = layOutPanel(comic, { ...panel, ...lettering });
  // A script, a translation or other art can overflow a panel, which must not block a shorter text.
  const isNoWorse = () =>
    getTextLength(lettering) <= getTextLength(panel) && !layOutPanel(comic, panel).isFitting;
  return {
    layout,
    balloonBoxes: listBalloonBoxes(layout),
    isFitting: layout.isFitting || isNoWorse(),
  };
}
