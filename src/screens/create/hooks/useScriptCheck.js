import { useTranslation } from 'react-i18next';

import { useTextCheck } from '@/queries/printable-characters';
import limits from '@/services/api/limits.json';

// An emptied balloon is omitted from the comic.
const FIELD_LIMITS = { ...limits, balloonText: { ...limits.balloonText, minLength: 0 } };

/** `getFieldError` takes a text and its name in limits.json. Both give a message or undefined. */
export function useScriptCheck() {
  const { t } = useTranslation('create');
  const getTextError = useTextCheck();

  const getFieldError = (text, fieldName) => getTextError(text, FIELD_LIMITS[fieldName]);

  const getPanelError = ({ captionText, balloons, soundEffect }) =>
    getFieldError(captionText, 'captionText') ||
    getFieldError(soundEffect ?? '', 'soundEffect') ||
    balloons.some(({ text }) => getFieldError(text, 'balloonText'));

  function getScriptError({ title, panels, isEdited }) {
    if (!isEdited) return undefined;
    if (getFieldError(title, 'title')) return t('script.invalidTitle');
    const panelIndex = panels.findIndex(getPanelError);
    return panelIndex < 0 ? undefined : t('script.invalidPanel', { number: panelIndex + 1 });
  }

  return { getFieldError, getScriptError };
}
