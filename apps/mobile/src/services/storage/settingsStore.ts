import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { UnitSystem, WindUnit } from '../../domain/units/conversion';
import type { Language } from '../../i18n/languages';
import { useDeviceStore } from '../device/deviceStore';
import { createPersistOptions } from './persistOptions';

export const THEME_SETTINGS = ['auto', 'day', 'night'] as const;

export interface Settings {
  /** Null follows the device. */
  language: Language | null;
  theme: (typeof THEME_SETTINGS)[number];
  units: UnitSystem;
  /** Null follows `units`. */
  windUnit: WindUnit | null;
  welcomeSeen: boolean;
}

export const useSettingsStore = create<Settings>()(
  persist(
    (): Settings => ({
      language: null,
      theme: 'auto',
      units: useDeviceStore.getState().usesImperialUnits ? 'imperial' : 'metric',
      windUnit: null,
      welcomeSeen: false,
    }),
    createPersistOptions('settings', 1),
  ),
);

export function updateSettings(changes: Partial<Settings>) {
  useSettingsStore.setState(changes);
}
