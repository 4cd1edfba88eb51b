import { rewriteScene } from '../../models/prompts/rewrite-scene.js';
import { listPanelTexts } from '../panel-lettering.js';
import { abandonPanels, saveRedrawScript } from '../state/panel-state.js';
import { assertTextsAreSafe } from '../text-safety.js';
import { loadComicReferences } from './comic-references.js';

/**
 * Converts the note of a redraw into a scene. The scheduler then queues the panel's draw.
 * @type {import('./step-task.js').Step}
 */
export const sceneStep = {
  usesPhotos: true,

  isDue({ panels }, { index, redrawId }) {
    const { redraw } = panels[index];
    return redraw?.id === redrawId && !redraw.script;
  },

  async runJob(context, { comic, payload: { index }, commitChange, modelOptions }) {
    const panel = comic.panels[index];
    const { note, isNoteChecked } = panel.redraw;
    if (!isNoteChecked) await assertTextsAreSafe(context, [note], modelOptions);
    const script = await rewriteScene(context.storyModel, {
      note,
      panel: panel.script,
      letteredTexts: listPanelTexts(panel),
      subjects: await loadComicReferences(context, comic),
      ...modelOptions,
    });
    await commitChange((transaction, lockedComic) =>
      saveRedrawScript(transaction, lockedComic, { index, script }),
    );
  },

  abandonJob: (context, { commitChange, payload }, failureCode) =>
    commitChange((transaction, comic) =>
      abandonPanels(transaction, comic, { panels: [comic.panels[payload.index]], failureCode }),
    ),
};
