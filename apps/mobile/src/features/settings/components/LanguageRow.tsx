import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';

import { PickerField } from '../../../components/PickerField';
import { LANGUAGE_NAMES, LANGUAGES } from '../../../i18n/languages';
import { updateSettings, useSettingsStore } from '../../../services/storage/settingsStore';

export function LanguageRow() {
  const { t } = useTranslation();
  const language = useSettingsStore((state) => state.language);
  return (
    <PickerField
      icon={Languages}
      title={t('settings.language.title')}
      choices={[
        { value: 'device', label: t('settings.language.device') },
        ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
      ]}
      value={language ?? 'device'}
      onChange={(value) => updateSettings({ language: value === 'device' ? null : value })}
    />
  );
}
