import { findCaptionLanguage } from '../catalog/caption-languages.js';
import { findStyle } from '../catalog/styles.js';
import { findTemplate } from '../catalog/templates.js';
import { assertValid } from '../http/api-error.js';

/** Required, except in a sequel, where they default to the previous comic's. */
export const INHERITED_FIELDS = ['styleId', 'panelCount', 'captionLang'];

export function assertCaptionLanguageExists(captionLang) {
  assertValid(findCaptionLanguage(captionLang), `captionLang ${captionLang} is not supported.`);
}

/** A sequel may leave out its subjects and its story, and may keep the look of `previousComic`. */
export function assertValidChoices(body, previousComic) {
  const { templateId, styleId, captionLang } = body;
  for (const field of INHERITED_FIELDS) assertValid(body[field], `${field} is required.`);
  for (const fields of [
    ['photoId', 'subjectIds'],
    ['templateId', 'storyText'],
  ]) {
    const fieldCount = fields.filter((field) => body[field]).length;
    assertValid(
      fieldCount === 1 || (fieldCount === 0 && previousComic),
      `Send exactly one of ${fields.join(' and ')}.`,
    );
  }
  const template = findTemplate(templateId);
  assertValid(!templateId || template, `templateId ${templateId} does not exist.`);
  const style = findStyle(styleId);
  assertValid(style, `styleId ${styleId} does not exist.`);
  assertValid(
    style.kind === 'global' || [template?.lookStyleId, previousComic?.styleId].includes(styleId),
    `styleId ${styleId} is a look and needs its own templateId.`,
  );
  assertCaptionLanguageExists(captionLang);
}
