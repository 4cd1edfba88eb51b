import { enqueueFilePruning } from '../comic-files.js';
import { updateComic, updatePanel } from '../comic-repository.js';
import { publishPage } from '../publish-page.js';
import { ModelRefusalError, ModelResponseError } from '../../models/clients/model-errors.js';
import { translateComic } from '../../models/prompts/translate-comic.js';

async function saveTranslation(transaction, comic, { title, captions }) {
  for (const [index, captionText] of captions.entries()) {
    await updatePanel(transaction, { comicId: comic.id, index }, { captionText });
  }
  const captionLang = comic.pendingCaptionLang;
  await updateComic(transaction, comic.id, { title, captionLang, pendingCaptionLang: null });
}

async function dropTranslation(transaction, comic) {
  await updateComic(transaction, comic.id, { pendingCaptionLang: null });
  await enqueueFilePruning(transaction, comic.id);
}

/** @type {import('./render-step.js').RenderStep} */
export const translationStep = {
  isDue: (comic, { captionLang }) => comic.pendingCaptionLang === captionLang,

  async run(context, { comic, commitChange, signal }) {
    try {
      const translation = await translateComic(context.storyModel, {
        title: comic.title,
        captions: comic.panels.map((panel) => panel.captionText),
        subjectNames: comic.subjectNames.filter(Boolean),
        captionLang: comic.pendingCaptionLang,
        signal,
      });
      await commitChange(async (transaction) => {
        await saveTranslation(transaction, comic, translation);
        await publishPage(context, transaction, comic.id);
      });
    } catch (error) {
      if (!(error instanceof ModelResponseError || error instanceof ModelRefusalError)) throw error;
      context.logger.warn(
        { error, comicId: comic.id },
        'The story model gave no valid translation',
      );
      await commitChange(dropTranslation);
    }
  },

  abandon: (context, { commitChange }) => commitChange(dropTranslation),
};
