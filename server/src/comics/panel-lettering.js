import { layOutPanel } from '../pages/letter-panel.js';

export const LETTERING_FIELDS = ['captionText', 'balloons', 'soundEffect'];

export function listPanelTexts({ captionText, balloons, soundEffect }) {
  return [captionText, ...balloons.map(({ text }) => text), soundEffect].filter(Boolean);
}

/** Returns where the panel's balloons go, and whether its lettering fits at the page's font size. */
export function layOutBalloons(comic, panel) {
  const { balloons, isFitting } = layOutPanel(comic, panel);
  return { balloonBoxes: balloons.map(({ box }) => box), isFitting };
}
