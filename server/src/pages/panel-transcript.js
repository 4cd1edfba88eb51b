import { projectBox } from './rectangles.js';

const WHOLE_PANEL = { x: 0, y: 0, width: 1, height: 1 };

/** A panel's words in reading order, each balloon with its speaker's name: "Mia: Hello!". */
export function listTranscriptTexts({ subjectNames }, { captionText, balloons, soundEffect }) {
  const dialogue = balloons.map(({ speakerIndex, text }) =>
    [subjectNames[speakerIndex], text].filter(Boolean).join(': '),
  );
  return [captionText, ...dialogue, soundEffect];
}

/** The texts of a panel that fills `rectangle`, each with the rectangle that shows it. */
export function locatePanelTexts(comic, panel, rectangle) {
  const { caption, balloons, soundEffect } = panel.layout;
  const items = [caption, ...balloons, soundEffect];
  return listTranscriptTexts(comic, panel).map((text, index) => ({
    text,
    box: projectBox(items[index]?.box ?? WHOLE_PANEL, rectangle),
  }));
}
