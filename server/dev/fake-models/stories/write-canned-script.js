import { mapValues, pick } from 'es-toolkit';
import { PAGE_GRIDS } from '../../../src/http/api-contract.js';
import { formatOutfit, formatScene } from '../scene-format.js';
import { castPanels } from './cast-panels.js';
import { findTheme } from './find-theme.js';
import { selectStory } from './select-story.js';
import { getCannedLanguage } from './story-data.js';
import { writeLettering } from './write-lettering.js';

const FULL_WIDTH_LANGUAGES = ['ja', 'ko'];
const MAX_TOPIC_LENGTH = 12;

function getLimits(panelCount, language) {
  const { maxBalloonCount, dialogueLength } = PAGE_GRIDS[panelCount];
  const widthFactor = FULL_WIDTH_LANGUAGES.includes(language) ? 0.5 : 1;
  return {
    maxBalloonCount,
    dialogueLength: dialogueLength * widthFactor,
    maxTopicLength: MAX_TOPIC_LENGTH * widthFactor,
  };
}

/** Replaces "$prop1", "$backdrop2" and the like with the theme's values. */
function applyTheme(staging, theme) {
  return mapValues(staging, (value) => {
    const [, name, number] = /^\$(prop|backdrop)(\d)$/.exec(value) ?? [];
    if (!name) return value;
    const values = theme[`${name}s`];
    return values[(number - 1) % values.length];
  });
}

function writeScene(panel, theme, subjects) {
  const figures = panel.figures.map(({ subject, ...staging }) => ({
    subjectNumber: subjects.indexOf(subject) + 1,
    ...applyTheme(staging, theme),
  }));
  const keys = ['backdrop', 'effect', 'foreground', 'outfit', 'groundProp', 'giantProp', 'skyProp'];
  return formatScene({ ...applyTheme(pick(panel, keys), theme), figures });
}

/** Answers the script prompt with a canned story. */
export function writeCannedScript(input) {
  const { subjects, previousEpisode } = input;
  const language = getCannedLanguage(input.language);
  const limits = getLimits(input.panelCount, language);
  const story = selectStory(input, language);
  const themeText = input.story ?? previousEpisode?.title ?? '';
  const theme = findTheme(themeText, { language, ...limits });
  const panels = castPanels(story, input);
  const lettering = writeLettering(panels, { input, language, topic: theme.topic, limits });

  return {
    outline: story.id,
    outfits: subjects.map(() => formatOutfit(story.outfit ?? theme.outfit)),
    panels: panels.map((panel, index) => ({
      scene: writeScene(panel, theme, subjects),
      shotType: panel.shotType,
      subjects: panel.figures.map(({ subject }) => subject.id),
      ...lettering[index],
    })),
    title: story.title,
  };
}
