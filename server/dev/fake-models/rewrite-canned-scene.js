import { omit } from 'es-toolkit';
import { formatScene, parseScene } from './scene-format.js';

/** Answers the scene prompt: what the note's keywords select replaces that part of the scene. */
export function rewriteCannedScene({ panel, subjects, note }) {
  const scene = parseScene(panel.scene);
  const namedIds = subjects
    .filter(({ name }) => name && note.toLowerCase().includes(name.toLowerCase()))
    .map(({ id }) => id);
  const noteScene = parseScene(`Subject 1 ${note}`);
  // A text that names no location gets the same backdrop as an empty one.
  const hasBackdrop = noteScene.backdrop !== parseScene('').backdrop;
  const figureChanges = omit(noteScene.figures[0], ['subjectNumber']);
  const isAddressed = ({ subjectNumber }) =>
    namedIds.length === 0 || namedIds.includes(`Subject ${subjectNumber}`);
  return {
    ...panel,
    scene: formatScene({
      ...scene,
      ...noteScene,
      backdrop: hasBackdrop ? noteScene.backdrop : scene.backdrop,
      figures: scene.figures.map((figure) =>
        isAddressed(figure) ? { ...figure, ...figureChanges } : figure,
      ),
    }),
  };
}
