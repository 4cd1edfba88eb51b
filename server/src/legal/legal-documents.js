import { fillPlaceholders, readTexts } from '../http/localization.js';

/** The date of each document's last change in substance. */
const UPDATE_DATES = { privacy: '2027-01-11', terms: '2027-01-10' };

export const DOCUMENT_NAMES = Object.keys(UPDATE_DATES);
export const DELETION_PATH = '/delete-account';

const textsByLanguage = readTexts('legal');

/** Without a name or a contact in the settings, this refers to the store's listing, which has both. */
function createOperatorSection(texts, operator) {
  const paragraphs = [
    operator.name ? texts.name : texts.noName,
    operator.address && texts.address,
    operator.email ? texts.email : texts.noEmail,
  ];
  return { heading: texts.heading, paragraphs: paragraphs.filter(Boolean) };
}

/** Returns the API's LegalDocument, which the app and the public page both show. */
export function getLegalDocument(documentName, language, { operator, publicUrl }) {
  const texts = textsByLanguage.get(language);
  const { title, summary, sections } = structuredClone(texts[documentName]);
  if (operator.modelProvider) sections.ai?.paragraphs.push(texts.operator.modelProvider);
  sections.operator = createOperatorSection(texts.operator, operator);
  const values = { ...operator, deletionUrl: publicUrl + DELETION_PATH };
  return {
    title,
    summary,
    updatedAt: UPDATE_DATES[documentName],
    sections: Object.entries(sections).map(([id, { heading, paragraphs }]) => ({
      id,
      heading,
      paragraphs: paragraphs.map((text) => fillPlaceholders(text, values)),
    })),
  };
}
