import { listPanels, STORY_IDS } from '../../server/dev/fake-models/stories/story-data.js';
import { formatPattern } from '../../server/dev/fake-models/stories/text-patterns.js';

/** Every caption that the fake story model writes in `language` for subjects without names. */
export function listCannedCaptions(language) {
  return STORY_IDS.flatMap((id) => listPanels(id, language)).map(({ caption }) =>
    formatPattern(caption, {}),
  );
}
