import { useMemo } from 'react';

import type { SliderValue } from '../../../components/slider/Slider';
import { UNSET_PERSONAL_LIMITS } from '../../../domain/records/routine';
import { useFormatter } from '../../../i18n/useFormatter';
import { createFieldScales, type NumberFieldName } from '../model/fieldScales';
import { useRoutineField } from './useRoutineField';

/** A numeric field with its scale, texts and slider value. It holds NaN for unparseable text. */
export function useNumberField(name: NumberFieldName) {
  const format = useFormatter();
  const { t } = format;
  const scale = useMemo(() => createFieldScales(format)[name], [format, name]);
  const { value = null, errorCode, setValue, validate } = useRoutineField(name);
  const label = t(`routine.field.${name}`);

  function formatValue(): string {
    if (value === null) return t('routine.limits.none');
    if (Number.isNaN(value)) return '';
    const text = scale.formatValue(value);
    return name.startsWith('max') ? t('routine.upTo', { value: text }) : text;
  }

  function formatError(): string | undefined {
    switch (errorCode) {
      case 'notANumber':
      case 'notAnInteger':
      case 'minAboveMax':
        return t(`routine.error.${errorCode}`);
      case 'outOfRange':
        return t('routine.error.outOfRange', {
          min: format.formatNumber(scale.bounds.min),
          max: format.formatNumber(scale.bounds.max),
        });
    }
  }

  const slider: SliderValue = {
    label,
    value: value === null ? scale.bounds.max : scale.toDisplay(value),
    valueText: formatValue(),
    onChange: (stop) => setValue(scale.toStored(stop)),
  };

  return {
    label,
    scale,
    value,
    valueText: slider.valueText,
    error: formatError(),
    isOptional: name in UNSET_PERSONAL_LIMITS,
    slider,
    setValue,
    validate,
  };
}

export type NumberField = ReturnType<typeof useNumberField>;
