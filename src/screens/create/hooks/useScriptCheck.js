import { useTranslation } from 'react-i18next';

import { useTextCheck } from '@/queries/printable-characters';
import limits from '@/services/api/limits.json';
import { useDraftValue } from '@/state/draft';
import { findScript } from '@/state/script-preview';

// An emptied balloon is omitted from the comic.
const FIELD_LIMITS = { ...limits, balloonText: { ...limits.balloonText, minLength: 0 } };

/** Returns a function from a text and its name in limits.json to an error message or undefined. */
export function useScriptCheck() {
  const getTextError = useTextCheck();

  return (text, fieldName) => getTextError(text, FIELD_LIMITS[fieldName]);
}

/** The message that names the first invalid text of a script, if any. It follows each keystroke. */
export function useScriptTextError(scriptId) {
  const { t } = useTranslation('create');
  const getFieldError = useScriptCheck();

  const getPanelError = ({ captionText, balloons, soundEffect }) =>
    getFieldError(captionText, 'captionText') ||
    getFieldError(soundEffect ?? '', 'soundEffect') ||
    balloons.some(({ text }) => getFieldError(text, 'balloonText'));

  return useDraftValue((draft) => {
    const script = findScript(draft, scriptId);
    if (!script?.isEdited) return undefined;
    if (getFieldError(script.title, 'title')) return t('script.invalidTitle');
    const panelIndex = script.panels.findIndex(getPanelError);
    return panelIndex < 0 ? undefined : t('script.invalidPanel', { number: panelIndex + 1 });
  });
}
