import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CaptionLanguagePicker } from '@/components/comic/CaptionLanguagePicker';
import { SettingsGroup, SettingsRow } from '@/components/ui/SettingsRow';

export function CaptionLanguageRow({ language, onChange, style }) {
  const { t } = useTranslation('create');
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  return (
    <>
      <SettingsGroup style={style}>
        <SettingsRow
          icon="language"
          label={t('language.title')}
          value={language?.name}
          onPress={() => setIsPickerVisible(true)}
        />
      </SettingsGroup>
      <CaptionLanguagePicker
        isVisible={isPickerVisible}
        selectedCode={language?.code}
        onSelect={onChange}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
