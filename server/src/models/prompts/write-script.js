import { isNil, pick, range } from 'es-toolkit';
import { z } from 'zod';
import { findCaptionLanguage } from '../../catalog/caption-languages.js';
import { API_SCHEMAS, PAGE_GRIDS } from '../../http/api-contract.js';
import { fitComicText } from './fit-comic-text.js';
import { MAX_DESCRIPTION_LENGTH, truncateText } from './prompt-text.js';
import { addMissingQuotations, findQuotations } from './quotations.js';
import { getSubjectId, sanitizeScene } from './scene-text.js';
import { buildScriptInstructions } from './script-instructions.js';
import {
  addOmittedSubjects,
  arrangeSubjects,
  createQuotationBalloon,
  describeSubjects,
  insertNames,
  parsePanel,
  sceneSchema,
} from './script-panels.js';
import { SHOT_DIRECTIONS } from './shot-types.js';
import { getPanelRoles } from './story-structure.js';
import { getTextLimits, optionalTextSchema, requiredTextSchema } from './text-limits.js';

/**
 * Resolves to { title, outfits, panels } with exactly `panelCount` panels of { scene, shotType,
 * subjectIndexes, summary, captionText, balloons, soundEffect }. `subjectIndexes` run from left to
 * right, and scenes refer to subjects by id. The text is printable and within its limits. It must
 * pass checkComicText before anyone sees it, which can run while the first panel is drawn.
 *
 * Besides a `storyText` or a `template`, `options` may have `leadIndex`, `detailText`, `note`,
 * `previousEpisode` ({ title, summaries, episodeNumber }) and `previousVersion`, an earlier result.
 */
export async function writeScript(storyModel, options) {
  const { storyText, detailText, subjects, panelCount, captionLang, signal, onBusy } = options;
  const quotations = [storyText, detailText]
    .flatMap((text) => findQuotations(text ?? ''))
    .slice(0, panelCount);
  const limits = getTextLimits(captionLang, panelCount);
  const input = { ...buildInput(options), quotations, ...limits };
  const reply = await storyModel.requestJson({
    name: 'comic_script',
    instructions: buildScriptInstructions(input),
    input,
    schema: createScriptSchema(subjects.length, panelCount),
    temperature: 0.9,
    maxTokens: 1024 + 384 * panelCount,
    attemptCount: 3,
    signal,
    onBusy,
  });

  const draft = parseScript(reply, { subjects, quotations, ...limits });
  const script = await fitComicText(storyModel, draft, {
    language: limits.language,
    dialogueCapacities: draft.panels.map(() => PAGE_GRIDS[panelCount].dialogueLength),
    fixedPhrases: quotations,
    signal,
    onBusy,
  });
  const panels = addMissingQuotations(script.panels, quotations, (panel, text) =>
    createQuotationBalloon(panel, text, subjects),
  );
  const { isRightToLeft } = findCaptionLanguage(captionLang);
  return {
    ...script,
    panels: addOmittedSubjects(panels, subjects.length).map((panel) =>
      arrangeSubjects(panel, isRightToLeft),
    ),
  };
}

function summarizeScript({ title, panels }) {
  return {
    title,
    panels: panels.map(({ summary, captionText, balloons }) => ({
      summary,
      words: [captionText, ...balloons.map(({ text }) => text)],
    })),
  };
}

// JSON leaves out the fields that are undefined.
function buildInput(options) {
  const { template, leadIndex, previousVersion, subjects, panelCount } = options;
  const hasLead = !isNil(leadIndex);
  return {
    template: template && pick(template, ['title', 'setting', 'beats']),
    story: (!template && options.storyText) || undefined,
    lead: hasLead ? getSubjectId(leadIndex) : undefined,
    leadRole: (hasLead && template?.leadRole) || undefined,
    detail: options.detailText || undefined,
    previousEpisode: options.previousEpisode ?? undefined,
    previousVersion: previousVersion ? summarizeScript(previousVersion) : undefined,
    note: options.note || undefined,
    subjects: describeSubjects(subjects),
    panelCount,
    panelRoles: getPanelRoles(panelCount),
  };
}

// Metadata constrains the decoding but is not validated; parsePanel repairs a reply that ignores it.
function createScriptSchema(subjectCount, panelCount) {
  const subjectIds = range(subjectCount).map(getSubjectId);
  const balloon = z.object({
    speaker: z.string().meta({ enum: [...subjectIds, 'other'] }),
    kind: z.enum(API_SCHEMAS.BalloonKind.enum),
    text: optionalTextSchema,
  });
  const panel = z.object({
    scene: sceneSchema,
    shotType: z.enum(Object.keys(SHOT_DIRECTIONS)),
    subjects: z.array(z.enum(subjectIds)).min(1).meta({ maxItems: subjectCount }),
    summary: requiredTextSchema,
    caption: optionalTextSchema,
    balloons: z.array(balloon).meta({ maxItems: PAGE_GRIDS[panelCount].maxBalloonCount }),
    soundEffect: optionalTextSchema,
  });
  // The outline precedes the panels in alphabetical order too, in which LocalAI generates properties.
  return z.object({
    outline: z.string(),
    outfits: z.array(z.string()).meta({ minItems: subjectCount, maxItems: subjectCount }),
    panels: z.array(panel).length(panelCount),
    title: requiredTextSchema,
  });
}

function parseScript({ title, outfits, panels }, rules) {
  const { subjects } = rules;
  return {
    title: insertNames(title, subjects),
    outfits: subjects.map((_, index) =>
      truncateText(sanitizeScene(outfits[index] ?? '', { subjects }), MAX_DESCRIPTION_LENGTH),
    ),
    panels: panels.map((panel) => parsePanel(panel, rules)),
  };
}
