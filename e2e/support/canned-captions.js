import { readFile } from 'node:fs/promises';
import { parse } from 'yaml';

import { resolveProjectPath } from './locations.js';

/** Every caption that the fake story model writes in `language` for subjects without names. */
export async function listCannedCaptions(language) {
  const path = resolveProjectPath(`server/dev/fake-models/stories/captions/${language}.yaml`);
  return Object.values(parse(await readFile(path, 'utf8')))
    .flat()
    .map((caption) => caption.replaceAll(/\[[^|]*\|([^\]]*)\]/g, '$1'));
}
