import { findTheme } from './story-data.js';

// A value that was also a subject's name has been replaced, so the pattern then does not match.
const SCENE_PATTERN =
  /Setting: ([a-z-]+)\. Foreground: ([a-z-]+)\. Above: ([a-z-]+)\. Effect: ([a-z-]+)\./;

export function formatScene({ setting, props = [], effect }) {
  const [foregroundProp, floatingProp] = props;
  return `Setting: ${setting}. Foreground: ${foregroundProp ?? 'none'}. Above: ${floatingProp ?? 'none'}. Effect: ${effect ?? 'none'}.`;
}

/** Reads a canned scene. The scene of a real story model gets the theme that suits its words. */
export function parseScene(scene) {
  const match = SCENE_PATTERN.exec(scene);
  if (!match) {
    const { settings, props } = findTheme(scene);
    return { setting: settings[scene.length % settings.length], foregroundProp: props[0] };
  }
  const [setting, foregroundProp, floatingProp, effect] = match
    .slice(1)
    .map((value) => (value === 'none' ? undefined : value));
  return { setting, foregroundProp, floatingProp, effect };
}
