import { mapValues, pick } from 'es-toolkit';
import { formatOutfit, formatScene } from '../scene-format.js';
import { castPanels } from './cast-panels.js';
import { findTheme } from './find-theme.js';
import { selectStory } from './select-story.js';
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

/** Answers the script prompt with a canned story. */
export function writeCannedScript(input) {
  const { subjects, previousEpisode } = input;
  const language = getCannedLanguage(input.language);
  const story = selectStory(input, language);
  const themeText = input.story ?? previousEpisode?.title ?? '';
  const theme = findTheme(themeText, {
    language,
    maxTopicLength: input.dialogueLength * TOPIC_SHARE_OF_DIALOGUE,
  });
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
