import { createHash } from 'node:crypto';
import { TEMPLATES } from '../../../src/catalog/templates.js';
import { API_SCHEMAS } from '../../../src/http/api-contract.js';
import {
  FIRST_EPISODE_IDS,
  GAG_IDS,
  getTemplateTitle,
  listPanels,
  PLOT_IDS,
  readStoryData,
  SEQUEL_ID,
} from './story-data.js';
import { ellipsizeText } from './text-patterns.js';

// A story has 12 panels. The 16-panel page adds a running gag after these.
const GAG_PANEL_INDEXES = [1, 4, 7, 10];

function hashText(text) {
  return createHash('sha256').update(text).digest().readUInt16BE();
}

/** The same `title` selects the same id. Each episode and any note select another. */
function selectId(ids, title, { previousEpisode, note }) {
  const noteOffset = note ? 1 + (hashText(note) % (ids.length - 1)) : 0;
  return ids[(hashText(title) + (previousEpisode?.episodeNumber ?? 0) + noteOffset) % ids.length];
}

function createTitle(storyText) {
  const title = storyText.replace(/^./u, (letter) => letter.toUpperCase());
  const text = ellipsizeText(title.replace(/(?<=[^.])[.。]$/, ''), API_SCHEMAS.Title.maxLength);
  // A quotation that the limit cuts short is left out whole.
  return text.replace(/^([^"“„«「]+?)[\s,:]*["“„«「][^"“”»」]*…$/, '$1…');
}

/** The `title` of the comic, and the `seriesTitle` that its episodes have in common. */
function createTitles({ story, previousEpisode }) {
  if (story) return { title: createTitle(story), seriesTitle: createTitle(story) };
  const { title, episodeNumber } = previousEpisode;
  const seriesTitle = title.replace(new RegExp(` ${episodeNumber}$`), '');
  const suffix = ` ${episodeNumber + 1}`;
  const maxLength = API_SCHEMAS.Title.maxLength - suffix.length;
  return { title: ellipsizeText(seriesTitle, maxLength) + suffix, seriesTitle };
}

/** The storyboard whose ending `previousEpisode` has, if it is a canned first episode. */
export function findPreviousStory(previousEpisode, language) {
  if (!previousEpisode) return undefined;
  const ending = previousEpisode.summaries.at(-1);
  const id = FIRST_EPISODE_IDS.find(
    (storyId) => listPanels(storyId, language).at(-1).summary === ending,
  );
  return id && readStoryData(`storyboards/${id}`);
}

function identifyStory(input, language) {
  const template = TEMPLATES.find(({ title }) => title === input.template?.title);
  if (template) return { id: template.id, title: getTemplateTitle(template.id, language) };
  const { title, seriesTitle } = createTitles(input);
  const isSequel =
    !input.story && !input.note && findPreviousStory(input.previousEpisode, language);
  return { id: isSequel ? SEQUEL_ID : selectId(PLOT_IDS, seriesTitle, input), title };
}

function addGag(panels, gagPanels) {
  return panels.flatMap((panel, index) => {
    const gagPanel = gagPanels[GAG_PANEL_INDEXES.indexOf(index)];
    if (!gagPanel) return [panel];
    return [panel, { ...gagPanel, backdrop: panel.backdrop, outfit: panel.outfit }];
  });
}

/** The storyboard for the script's `input`, with its `id`, `title` and `panelCount` panels. */
export function selectStory(input, language) {
  const { id, title } = identifyStory(input, language);
  const gagPanels = listPanels(selectId(GAG_IDS, `gag ${input.story ?? id}`, input), language);
  const panels = addGag(listPanels(id, language), gagPanels).filter(
    ({ minPanelCount }) => minPanelCount <= input.panelCount,
  );
  return { ...readStoryData(`storyboards/${id}`), id, title, panels };
}
