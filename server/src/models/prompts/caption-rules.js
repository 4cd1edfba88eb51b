import { z } from 'zod';
import { findCaptionLanguage } from '../../catalog/caption-languages.js';
import { API_SCHEMAS } from '../../http/api-contract.js';
import { compactText } from './prompt-text.js';

const FULL_WIDTH_LANGUAGES = ['ja', 'ko', 'zh'];

// A refinement stays out of the JSON schema, where maxLength would cut a sentence mid-word.
function createTextSchema(maxLength) {
  return z
    .string()
    .overwrite(compactText)
    .min(1)
    .refine((text) => [...text].length <= maxLength, `longer than ${maxLength} characters`);
}

export const titleSchema = createTextSchema(API_SCHEMAS.Title.maxLength);
export const captionSchema = createTextSchema(API_SCHEMAS.CaptionText.maxLength);

/**
 * The language and the lengths to request. Models count characters poorly, so the lengths are well
 * below the validated maximum, and lower still where cells are narrow or characters are wide.
 */
export function getCaptionRules(captionLang, panelCount) {
  const widthFactor = FULL_WIDTH_LANGUAGES.includes(captionLang) ? 0.5 : 1;
  // The bundled Chinese font is the simplified one.
  const name =
    captionLang === 'zh' ? 'Simplified Chinese' : findCaptionLanguage(captionLang).englishName;
  return {
    language: { code: captionLang, name },
    titleLength: 32 * widthFactor,
    captionLength: (panelCount > 9 ? 56 : 72) * widthFactor,
  };
}
