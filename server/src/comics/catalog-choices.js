import { findCaptionLanguage } from '../catalog/caption-languages.js';
import { findStyle } from '../catalog/styles.js';
import { findTemplate } from '../catalog/templates.js';
import { ApiError } from '../http/api-error.js';

function assertValid(isValid, message) {
  if (!isValid) throw new ApiError(400, 'invalid_request', message);
}

export function assertCaptionLanguageExists(captionLang) {
  assertValid(findCaptionLanguage(captionLang), `captionLang ${captionLang} is not supported.`);
}

export function assertValidChoices({ templateId, storyText, styleId, captionLang }) {
  assertValid(!templateId !== !storyText, 'Send exactly one of templateId and storyText.');
  const template = findTemplate(templateId);
  assertValid(!templateId || template, `templateId ${templateId} does not exist.`);
  const style = findStyle(styleId);
  assertValid(style, `styleId ${styleId} does not exist.`);
  assertValid(
    style.kind === 'global' || template?.lookStyleId === styleId,
    `styleId ${styleId} is a look and needs its own templateId.`,
  );
  assertCaptionLanguageExists(captionLang);
}
