import { mapValues, pick } from 'es-toolkit';
import { formatOutfit, formatScene } from '../scene-format.js';
import { castPanels } from './cast-panels.js';
import { findTheme } from './find-theme.js';
import { findPreviousStory, selectStory } from './select-story.js';
import { getCannedLanguage } from './story-data.js';
import { writeLettering } from './write-lettering.js';

// The topic is part of a line of dialogue, whose other words need the rest of `dialogueLength`.
const TOPIC_SHARE_OF_DIALOGUE = 0.375;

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

/** A sequel opens where `previousStory` ended, and brings back its `returningProp`. */
function continueTheme(theme, previousStory, { story }) {
  const { returningProp, outfit = theme.outfit, panels } = previousStory;
  if (story) return { ...theme, props: [theme.props[0], returningProp] };
  const { backdrop } = applyTheme(pick(panels.at(-1), ['backdrop']), theme);
  return { ...theme, outfit, backdrops: [backdrop, ...theme.backdrops], props: [returningProp] };
}

function selectTheme(input, language) {
  const { story, previousEpisode, dialogueLength } = input;
  const theme = findTheme(story ?? previousEpisode?.title ?? '', {
    language,
    maxTopicLength: dialogueLength * TOPIC_SHARE_OF_DIALOGUE,
  });
  const previousStory = findPreviousStory(previousEpisode, language);
  return previousStory ? continueTheme(theme, previousStory, input) : theme;
}

/** Answers the script prompt with a canned story. */
export function writeCannedScript(input) {
  const { subjects } = input;
  const language = getCannedLanguage(input.language);
  const story = selectStory(input, language);
  const theme = selectTheme(input, language);
  const panels = castPanels(story, input);
  const lettering = writeLettering(panels, { input, language, topic: theme.topic });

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
