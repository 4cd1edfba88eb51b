import { uniq } from 'es-toolkit';
import { getTemplateTitle } from '../../../src/catalog/catalog-text.js';
import { TEMPLATES } from '../../../src/catalog/templates.js';
import { API_SCHEMAS } from '../../../src/http/api-contract.js';
import {
  addIntroduction,
  ellipsizeText,
  formatCaption,
  getBeatCaptions,
  getCannedLanguage,
} from './captions.js';
import { formatScene } from './scene-format.js';
import { CAPTIONS, findTheme, OWN_STORY_IDS, PAGE_STRUCTURE, STORYBOARDS } from './story-data.js';

const THEME_SETTING_INDEX_BY_BEAT = [0, 1, 2, 1, 2, 3];

function getTemplateStory({ title }, language) {
  const { id } = TEMPLATES.find((template) => template.title === title);
  return { ...STORYBOARDS[id], id, title: getTemplateTitle(id, language) };
}

function createOwnStory(storyText) {
  const id = OWN_STORY_IDS[storyText.length % OWN_STORY_IDS.length];
  const theme = findTheme(storyText);
  let themePropCount = 0;
  const beats = STORYBOARDS[id].beats.map((beat, beatIndex) => ({
    ...beat,
    setting: theme.settings[THEME_SETTING_INDEX_BY_BEAT[beatIndex]],
    props: beat.props.map((prop) => prop ?? theme.props[themePropCount++ % theme.props.length]),
  }));
  return { ...STORYBOARDS[id], id, beats, title: createTitle(storyText) };
}

function createTitle(storyText) {
  const title = storyText.replace(/^./u, (letter) => letter.toUpperCase());
  return ellipsizeText(title.replace(/(?<=[^.])[.。]$/, ''), API_SCHEMAS.Title);
}

function selectPanels(story, panelCount) {
  return PAGE_STRUCTURE.filter(({ beatIndex, minPanelCount = 6 }) =>
    panelCount === 4 ? story.shortBeatIndexes.includes(beatIndex) : minPanelCount <= panelCount,
  );
}

function selectCast(subjects, leadIndex, cast) {
  if (cast === 'all') return subjects;
  const indexes = cast === 'pair' ? [leadIndex, leadIndex + 1] : [leadIndex];
  return uniq(indexes.map((index) => subjects[index % subjects.length]));
}

/** Answers the script prompt with a canned story in which the subjects take turns. */
export function writeCannedScript(input) {
  const { template, subjects, panelCount } = input;
  const language = getCannedLanguage(input.language);
  const story = template ? getTemplateStory(template, language) : createOwnStory(input.story);
  const beatCaptions = getBeatCaptions(story.id, language);
  let namedCaptionCount = 0;
  let beat;

  const panels = selectPanels(story, panelCount).map((panel, index) => {
    // An aside stays in the setting of the preceding beat.
    beat = story.beats[panel.beatIndex] ?? { setting: beat.setting };
    const pattern = beatCaptions[panel.beatIndex] ?? CAPTIONS[language].asides[panel.asideIndex];
    const leadIndex = pattern.includes('{name}') ? namedCaptionCount++ : index;
    const isFirstOrLast = index === 0 || index === panelCount - 1;
    const cast = selectCast(subjects, leadIndex, isFirstOrLast ? 'all' : panel.cast);
    return {
      scene: formatScene({ ...panel, ...beat }),
      shotType: panel.shotType,
      subjects: cast.map(({ id }) => id),
      caption: formatCaption(pattern, subjects[leadIndex % subjects.length].name),
    };
  });
  if (template) {
    const names = subjects.map(({ name }) => name).filter(Boolean);
    panels[0].caption = addIntroduction(panels[0].caption, names, language);
  }
  return { outline: story.id, panels, title: story.title };
}
