import { omit } from 'es-toolkit';
import { formatScene, parseScene } from './scene-format.js';

/** Answers the scene prompt: what the note's keywords select replaces that part of the scene. */
export function rewriteCannedScene({ panel, subjects, note }) {
  const scene = parseScene(panel.scene);
  const namedIds = subjects
    .filter(({ name }) => name && note.toLowerCase().includes(name.toLowerCase()))
    .map(({ id }) => id);
  const request = parseScene(`Subject 1 ${note}`);
  // A text that names no location gets the same backdrop as an empty one.
  const hasBackdrop = request.backdrop !== parseScene('').backdrop;
  const figureChanges = omit(request.figures[0], ['subjectNumber']);
  const isAddressed = ({ subjectNumber }) =>
    namedIds.length === 0 || namedIds.includes(`Subject ${subjectNumber}`);
  return {
    ...panel,
    scene: formatScene({
      ...scene,
      ...request,
      backdrop: hasBackdrop ? request.backdrop : scene.backdrop,
      figures: scene.figures.map((figure) =>
        isAddressed(figure) ? { ...figure, ...figureChanges } : figure,
      ),
    }),
  };
}
