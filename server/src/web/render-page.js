import { fileURLToPath } from 'node:url';
import { get } from 'es-toolkit/compat';
import { Eta } from 'eta';
import { fillPlaceholders, readTexts } from '../http/localization.js';

const eta = new Eta({ views: fileURLToPath(new URL('..', import.meta.url)), cache: true });
const siteTexts = readTexts('web');

/**
 * Returns `renderPage(viewName, { language, ...data })` for the views and locales in
 * `src/<directoryName>`. A view gets `translate(keyPath, values)` beside its data.
 */
export function createPageRenderer(directoryName) {
  const ownTexts = readTexts(directoryName);
  return (viewName, data) => {
    const texts = { ...siteTexts.get(data.language), ...ownTexts.get(data.language) };
    const translate = (keyPath, values) => fillPlaceholders(get(texts, keyPath), values);
    return eta.render(`${directoryName}/views/${viewName}`, {
      languageQuery: '',
      ...data,
      translate,
    });
  };
}
