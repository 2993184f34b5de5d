import { useState } from 'react';
import { Platform, StyleSheet, TextInput, useWindowDimensions } from 'react-native';

import { parseNumber } from '../../../domain/units/parseNumber';
import { useFormatter } from '../../../i18n/useFormatter';
import { useTheme } from '../../../theme/ThemeProvider';
import { fontFamily, radius, size } from '../../../theme/tokens';
import type { NumberField } from '../hooks/useNumberField';

/** Neither platform's decimal pad has a minus key. */
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
const INPUT_WIDTH = 62;
const MAX_FONT_SCALE = 1.6;
const MAX_TEXT_LENGTH = 10;

export function NumberInput({ field }: { field: NumberField }) {
  const { t, formatNumber } = useFormatter();
  const { colors, isNight } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const [typed, setTyped] = useState<{ text: string; value: number | null } | null>(null);
  const { scale, value } = field;

  function changeText(text: string) {
    const isCleared = field.isOptional && text.trim() === '';
    const typedValue = isCleared ? null : scale.toStored(parseNumber(text) ?? NaN);
    setTyped({ text, value: typedValue });
    field.setValue(typedValue);
  }

  /** The text stays as typed ("20,") until a slider or preset changes the value. */
  function getText(): string {
    if (typed && Object.is(typed.value, value)) return typed.text;
    return value === null || Number.isNaN(value) ? '' : formatNumber(scale.toDisplay(value));
  }

  const validBorderColor = isFocused ? colors.primary : colors.outline;
  return (
    <TextInput
      aria-label={t('routine.inputLabel', { label: field.label, unit: scale.unitLabel })}
      value={getText()}
      placeholder="–"
      maxLength={MAX_TEXT_LENGTH}
      keyboardType={scale.bounds.min < 0 ? SIGNED_KEYBOARD_TYPE : 'decimal-pad'}
      keyboardAppearance={isNight ? 'dark' : 'light'}
      returnKeyType="done"
      autoCorrect={false}
      selectTextOnFocus
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.chart}
      onChangeText={changeText}
      onFocus={() => setIsFocused(true)}
      onBlur={() => {
        setIsFocused(false);
        field.validate();
      }}
      style={[
        styles.input,
        {
          width: INPUT_WIDTH * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE),
          color: colors.text,
          borderColor: field.error ? colors.error : validBorderColor,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: size.touchTarget,
    padding: 0,
    borderWidth: 1,
    borderRadius: radius.field,
    fontFamily: fontFamily.bold,
    fontSize: 16,
    textAlign: 'center',
  },
});
