import { findCaptionLanguage } from '../catalog/caption-languages.js';
import { findStyle } from '../catalog/styles.js';
import { findTemplate } from '../catalog/templates.js';
import { assertValid } from '../http/api-error.js';
import { insertEvents } from './event-repository.js';

// openapi.yaml restricts every other property to a number or an enumeration.
const CATALOG_LOOKUPS = {
  templateId: findTemplate,
  styleId: findStyle,
  captionLang: findCaptionLanguage,
};

function assertCatalogIds({ properties = {} }) {
  for (const [name, findEntry] of Object.entries(CATALOG_LOOKUPS)) {
    const isValid = !(name in properties) || findEntry(properties[name]);
    assertValid(isValid, `properties.${name} is not in the catalog.`);
  }
}

export async function recordEvents({ configuration, database }, events) {
  events.forEach(assertCatalogIds);
  if (configuration.dataRegion === 'eu') await insertEvents(database, events);
}
