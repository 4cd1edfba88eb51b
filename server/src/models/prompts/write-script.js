import { difference, pick, range } from 'es-toolkit';
import { z } from 'zod';
import { captionSchema, getCaptionRules, titleSchema } from './caption-rules.js';
import { getSubjectId, sanitizeScene, SUBJECT_ID_PATTERN } from './scene-text.js';
import { SCRIPT_INSTRUCTIONS } from './script-instructions.js';
import { SHOT_DIRECTIONS } from './shot-types.js';
import { getPanelRoles } from './story-structure.js';

/**
 * Resolves to { title, panels: [{ scene, shotType, subjectIndexes, caption }] } with exactly
 * `panelCount` panels. Scenes refer to subjects by id and hold no name or caption.
 */
export async function writeScript(storyModel, options) {
  const { subjects, panelCount, signal } = options;
  const script = await storyModel.requestJson({
    name: 'comic_script',
    instructions: SCRIPT_INSTRUCTIONS,
    input: buildInput(options),
    schema: createScriptSchema(subjects.length, panelCount),
    temperature: 0.9,
    maxTokens: 2048 + 256 * panelCount,
    attemptCount: 3,
    signal,
  });
  const panels = script.panels.map((panel) => parsePanel(panel, subjects));
  return { title: script.title, panels: addOmittedSubjects(panels, subjects.length) };
}

function buildInput({ storyText, template, subjects, panelCount, captionLang }) {
  return {
    ...(template
      ? { template: pick(template, ['title', 'setting', 'beats']) }
      : { story: storyText }),
    subjects: subjects.map(({ kind, description, name }, index) => ({
      id: getSubjectId(index),
      kind,
      description,
      name: name || undefined,
    })),
    panelCount,
    panelRoles: getPanelRoles(panelCount),
    ...getCaptionRules(captionLang, panelCount),
  };
}

function createScriptSchema(subjectCount, panelCount) {
  const subjectId = z.enum(range(subjectCount).map(getSubjectId));
  const panel = z.object({
    scene: z.string().min(1),
    shotType: z.enum(Object.keys(SHOT_DIRECTIONS)),
    subjects: z.array(subjectId).min(1).max(subjectCount),
    caption: captionSchema,
  });
  // The outline is first in alphabetical order too, in which some servers generate properties.
  return z.object({
    outline: z.string(),
    panels: z.array(panel).length(panelCount),
    title: titleSchema,
  });
}

// A subject that the scene mentions needs a reference, even when the model did not list it.
function parsePanel(panel, subjects) {
  const scene = sanitizeScene(panel, subjects);
  const mentions = [scene, ...panel.subjects].join(' ').matchAll(SUBJECT_ID_PATTERN);
  const mentionedIndexes = [...mentions].map(([, number]) => number - 1);
  return {
    scene,
    shotType: panel.shotType,
    subjectIndexes: range(subjects.length).filter((index) => mentionedIndexes.includes(index)),
    caption: panel.caption,
  };
}

// Nobody in the photo is left out of the comic: a forgotten subject joins the ending.
function addOmittedSubjects(panels, subjectCount) {
  const includedIndexes = panels.flatMap(({ subjectIndexes }) => subjectIndexes);
  const omittedIndexes = difference(range(subjectCount), includedIndexes);
  const ending = panels.at(-1);
  const subjectIndexes = [...ending.subjectIndexes, ...omittedIndexes].toSorted((a, b) => a - b);
  return panels.with(-1, { ...ending, subjectIndexes });
}
