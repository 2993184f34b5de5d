import { Picker } from '@react-native-picker/picker';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { Sheet } from '../../components/ui/Sheet';
import { useTheme } from '../../theme/ThemeProvider';
import { fontFamily } from '../../theme/tokens';
import type { OptionPickerProps } from '../adapters';

function renderItems<Value extends string>(choices: OptionPickerProps<Value>['choices']) {
  return choices.map(({ value, label }) => <Picker.Item key={value} value={value} label={label} />);
}

function WheelPicker<Value extends string>(props: OptionPickerProps<Value>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Sheet
      isOpen={props.isOpen}
      title={props.title}
      isContentDraggable={false}
      onClose={props.onClose}
    >
      <Picker
        accessibilityLabel={props.title}
        selectedValue={props.value}
        itemStyle={{ color: colors.text, fontFamily: fontFamily.medium }}
        onValueChange={(value) => props.onChange(value)}
      >
        {renderItems(props.choices)}
      </Picker>
      <Button label={t('common.done')} onPress={props.onClose} />
    </Sheet>
  );
}

/** Android opens its dialog when the picker takes focus, so the picker itself stays hidden. */
function DialogPicker<Value extends string>(props: OptionPickerProps<Value>) {
  const pickerRef = useRef<Picker<Value>>(null);
  useEffect(() => {
    if (props.isOpen) pickerRef.current?.focus();
  }, [props.isOpen]);
  return (
    <View aria-hidden style={styles.hidden}>
      <Picker
        ref={pickerRef}
        mode="dialog"
        prompt={props.title}
        selectedValue={props.value}
        onValueChange={(value) => props.onChange(value)}
        onBlur={props.onClose}
      >
        {renderItems(props.choices)}
      </Picker>
    </View>
  );
}

export const NativeOptionPicker = Platform.OS === 'android' ? DialogPicker : WheelPicker;

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
