import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';

/** Translated text inside an illustration. It scales with the scene, not with the font setting. */
export function SceneText({ textKey, color = 'ink', ...props }) {
  const { t } = useTranslation('catalog');

  return (
    <Text color={color} allowFontScaling={false} {...props}>
      {t(textKey)}
    </Text>
  );
}
