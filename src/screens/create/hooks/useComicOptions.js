import { useWatch } from 'react-hook-form';

import { useCaptionLanguagesQuery, useCatalog } from '@/queries/catalog';
import { updateDraft } from '@/state/draft';
import { getDeviceCaptionCode } from '@/utils/caption-languages';

import { findValidStyle, listStyleChoices } from '../style-choice';
import { useDraftForm } from './useDraftForm';

/**
 * The Options form, with its defaults resolved. `options` is null until the catalog is loaded, and
 * `fallbackQuery` is the query that blocks the form meanwhile.
 */
export function useComicOptions({ templateId, previousComic, styleId, panelCount, captionLang }) {
  const { control, setValue } = useDraftForm({ styleId, panelCount, captionLang }, updateDraft);
  const values = useWatch({ control });
  const { templates = [], artStyles = [], fallbackQuery } = useCatalog();
  const languagesQuery = useCaptionLanguagesQuery();
  const languages = languagesQuery.data ?? [];

  const template = templates.find(({ id }) => id === templateId);
  const styleChoices = listStyleChoices(artStyles, template, previousComic);
  const style = findValidStyle(styleChoices, values.styleId, template);
  const languageCode = values.captionLang ?? getDeviceCaptionCode(languages);
  const language = languages.find(({ code }) => code === languageCode);
  const isReady = !fallbackQuery && style && language;
  // Render is disabled offline, so the other options stay usable without the languages.
  const isAwaitingLanguages = !languagesQuery.data && !languagesQuery.isPaused;

  return {
    template,
    styleChoices,
    style,
    language,
    panelCount: values.panelCount,
    setValue,
    options: isReady
      ? {
          styleId: style.id,
          panelCount: values.panelCount,
          captionLang: languageCode,
          hasLead: Boolean(template?.leadQuestion),
        }
      : null,
    fallbackQuery: fallbackQuery ?? (isAwaitingLanguages ? languagesQuery : undefined),
  };
}
