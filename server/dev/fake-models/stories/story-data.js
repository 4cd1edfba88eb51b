import { readFileSync } from 'node:fs';
import { zip } from 'es-toolkit';
import { parse } from 'yaml';
import { APP_LANGUAGES } from '../../../src/http/api-contract.js';

function readYaml(path) {
  return parse(readFileSync(new URL(path, import.meta.url), 'utf8'));
}

export const PAGE_STRUCTURE = readYaml('page-structure.yaml');
export const STORYBOARDS = readYaml('storyboards.yaml');
export const OWN_STORY_IDS = ['big-idea', 'lucky-key'];
export const CAPTIONS = Object.fromEntries(
  APP_LANGUAGES.map((language) => [language, readYaml(`captions/${language}.yaml`)]),
);
export const THEMES = readYaml('themes.yaml');

/** Returns the four `settings` and the `props` that suit the words of `text`. */
export function findTheme(text) {
  const themes = THEMES.filter(({ words }) => new RegExp(words, 'iu').test(text));
  const specificThemes = themes.length > 1 ? themes.slice(0, -1) : themes;
  return {
    settings: themes[0].settings,
    props: zip(...specificThemes.map(({ props }) => props)).flat(),
  };
}
