import Ruler from 'lucide-react-native/icons/ruler';
import { useTranslation } from 'react-i18next';

import { ChoiceList } from '../../../components/ui/ChoiceList';
import {
  getDisplayUnits,
  UNIT_SYSTEMS,
  WIND_UNITS,
  type UnitSystem,
  type WindUnit,
} from '../../../domain/units/conversion';
import { updateSettings, useSettingsStore } from '../../../services/storage/settingsStore';
import { SheetRow } from './SheetRow';

export function UnitsRow() {
  const { t } = useTranslation();
  const { units, windUnit } = useSettingsStore();
  const systemWindUnit = getDisplayUnits(units).wind;
  const displayWindUnit = windUnit ?? systemWindUnit;
  const summaryParts = [
    t(`settings.units.${units}`),
    displayWindUnit !== systemWindUnit && t(`common.unit.${displayWindUnit}`),
  ];

  function describeSystem(system: UnitSystem): string {
    const { temperature, height, distance } = getDisplayUnits(system);
    return [temperature, height, distance].map((unit) => t(`common.unit.${unit}`)).join(' · ');
  }

  // The system's own wind unit is stored as null, so that it follows a change of system.
  function selectWindUnit(unit: WindUnit) {
    updateSettings({ windUnit: unit === systemWindUnit ? null : unit });
  }

  return (
    <SheetRow
      icon={Ruler}
      title={t('settings.units.title')}
      value={summaryParts.filter(Boolean).join(' · ')}
    >
      <ChoiceList
        choices={UNIT_SYSTEMS.map((value) => ({
          value,
          label: t(`settings.units.${value}`),
          description: describeSystem(value),
        }))}
        value={units}
        onChange={(value) => updateSettings({ units: value })}
      />
      <ChoiceList
        title={t('settings.units.wind')}
        choices={WIND_UNITS.map((value) => ({
          value,
          label: t(`settings.units.${value}`),
          description: t(`common.unit.${value}`),
        }))}
        value={displayWindUnit}
        onChange={selectWindUnit}
      />
    </SheetRow>
  );
}
