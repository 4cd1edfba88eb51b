import { API_SCHEMAS, PAGE_GRIDS } from '../../../src/http/api-contract.js';
import { measureDialogue } from '../../../src/models/prompts/text-limits.js';
import { readStoryData } from './story-data.js';
import { ellipsizeText, formatPattern } from './text-patterns.js';

// A name adds a line to a balloon, which a panel near its `dialogueLength` has no room for.
const MAX_NAMED_DIALOGUE_RATIO = 0.7;

function isWithinLimits(balloons, { maxBalloonCount, dialogueLength }) {
  return balloons.length <= maxBalloonCount && measureDialogue(balloons) <= dialogueLength;
}

function createBalloon(subject, kind, text) {
  return {
    speaker: subject?.id ?? 'other',
    kind: subject?.kind === 'pet' ? 'thought' : kind,
    text,
  };
}

function writeBalloons(panel, values, limits) {
  const [line, reply] = panel.balloons.map((balloon, index) => {
    const [role, kind = 'speech'] = balloon.split(' ');
    const text = formatPattern(panel.lines[index], values);
    return createBalloon(panel.subjectsByRole[role], kind, text);
  });
  if (!reply || !isWithinLimits([line, reply], limits)) return [line];
  // A lone subject has both lines, so the reply becomes a second thought.
  const isMonologue = reply.speaker === line.speaker && reply.speaker !== 'other';
  return [line, isMonologue ? { ...reply, kind: 'thought' } : reply];
}

/** The panel's own `line` follows the quotation where it fits, because it sets up the story. */
function addQuotation([line], text, { panel: { figures }, limits }) {
  const { subject } = figures.find((figure) => figure.subject.kind === 'person') ?? figures[0];
  const quotation = createBalloon(subject, 'speech', text);
  return isWithinLimits([quotation, line], limits) ? [quotation, line] : [quotation];
}

/** Makes the first speaker call a listener by name: once for each name, and only in a short panel. */
function addListenerName(balloons, { panel, phrases, limits, usedNames }) {
  const [line] = balloons;
  const name = panel.figures[1]?.subject.name;
  const isSpokenBySubject = line.speaker !== 'other' && line.kind !== 'thought';
  if (!name || usedNames.has(name) || !isSpokenBySubject) return balloons;
  const text = formatPattern(phrases[`${line.kind}ToListener`], { name, text: line.text });
  const namedBalloons = balloons.with(0, { ...line, text });
  if (measureDialogue(namedBalloons) > MAX_NAMED_DIALOGUE_RATIO * limits.dialogueLength)
    return balloons;
  usedNames.add(name);
  return namedBalloons;
}

/** The captions that carry the user's words and the previous episode. They open the page. */
function listOpeningCaptions({ previousEpisode, detail, note }, phrases) {
  return [
    previousEpisode &&
      formatPattern(phrases.recap, {
        text: previousEpisode.summaries.findLast(Boolean) ?? previousEpisode.title,
      }),
    detail,
    note && formatPattern(phrases.retake, { text: note }),
  ]
    .filter(Boolean)
    .map((caption) => ellipsizeText(caption, API_SCHEMAS.CaptionText.maxLength));
}

/** The { summary, caption, balloons, soundEffect } of each of the cast `panels`. */
export function writeLettering(panels, { input, language, topic }) {
  const phrases = readStoryData('phrases')[language];
  const values = { hero: panels[0].subjectsByRole.hero.name, topic };
  const openingCaptions = listOpeningCaptions(input, phrases);
  const limits = PAGE_GRIDS[input.panelCount];
  const usedNames = new Set([values.hero]);

  return panels.map((panel, index) => {
    const quotation = input.quotations?.[index];
    const context = { panel, phrases, limits, usedNames };
    const balloons = writeBalloons(panel, values, limits);
    return {
      summary: formatPattern(panel.summary, values),
      caption: openingCaptions[index] ?? formatPattern(panel.caption, values),
      balloons: quotation
        ? addQuotation(balloons, quotation, context)
        : addListenerName(balloons, context),
      soundEffect: panel.sound ? readStoryData('sound-effects')[panel.sound][language] : '',
    };
  });
}
