import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';

import { ChoiceList } from '../../../components/ui/ChoiceList';
import {
  THEME_SETTINGS,
  updateSettings,
  useSettingsStore,
} from '../../../services/storage/settingsStore';
import { SheetRow } from './SheetRow';

const THEME_ICONS = { auto: SunMoon, day: Sun, night: Moon };

export function ThemeRow() {
  const { t } = useTranslation();
  const theme = useSettingsStore((state) => state.theme);
  return (
    <SheetRow icon={SunMoon} title={t('settings.theme.title')} value={t(`settings.theme.${theme}`)}>
      <ChoiceList
        choices={THEME_SETTINGS.map((value) => ({
          value,
          icon: THEME_ICONS[value],
          label: t(`settings.theme.${value}`),
          description: value === 'auto' ? t('settings.theme.autoDescription') : undefined,
        }))}
        value={theme}
        onChange={(value) => updateSettings({ theme: value })}
      />
    </SheetRow>
  );
}
