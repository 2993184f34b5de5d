import { useMemo } from 'react';

import { getDisplayUnits } from '../domain/units/conversion';
import { useDeviceStore } from '../services/device/deviceStore';
import { useSettingsStore, type Settings } from '../services/storage/settingsStore';
import { createFormatter, type Formatter } from './createFormatter';
import { i18n } from './i18n';
import { resolveLanguage, resolveLocale } from './languages';

type DeviceState = ReturnType<typeof useDeviceStore.getState>;

function buildFormatter(settings: Settings, device: DeviceState, timezone: string): Formatter {
  const language = resolveLanguage(settings.language, device.languageTags);
  return createFormatter({
    t: i18n.getFixedT(language),
    locale: resolveLocale(language, device.languageTags),
    units: getDisplayUnits(settings.units, settings.windUnit),
    uses24HourClock: device.uses24HourClock,
    timezone,
  });
}

/** The formatter for the current settings, for code outside React. */
export function getFormatter(timezone: string): Formatter {
  return buildFormatter(useSettingsStore.getState(), useDeviceStore.getState(), timezone);
}

/** `t` and the formatting functions. Pass the beach's `timezone` to format instants. */
export function useFormatter(timezone = 'UTC'): Formatter {
  const settings = useSettingsStore();
  const device = useDeviceStore();
  return useMemo(() => buildFormatter(settings, device, timezone), [settings, device, timezone]);
}
