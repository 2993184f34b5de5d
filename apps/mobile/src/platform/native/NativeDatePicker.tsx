import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '../../components/ui/Button';
import { Sheet } from '../../components/ui/Sheet';
import { useScreenLayout } from '../../components/ui/useScreenLayout';
import type { LocalDate } from '../../domain/time/calendar';
import { useFormatter } from '../../i18n/useFormatter';
import { useTheme } from '../../theme/ThemeProvider';
import type { DatePickerProps } from '../datePicker';

/** The pickers exchange instants. A fixed zone keeps the device's zone from shifting the date. */
const PICKER_TIMEZONE = 'GMT';

function toPickerValue(date: LocalDate): Date {
  return new Date(`${date}T12:00:00Z`);
}

function fromPickerValue(instant: Date): LocalDate {
  return instant.toISOString().slice(0, 10);
}

function InlineDatePicker({ isOpen, title, value, onChange, onClose }: DatePickerProps) {
  const { t, locale } = useFormatter();
  const { colors, isNight } = useTheme();
  const { isShort } = useScreenLayout();
  return (
    <Sheet isOpen={isOpen} title={title} isContentDraggable={false} onClose={onClose}>
      <DateTimePicker
        accessibilityLabel={title}
        mode="date"
        display={isShort ? 'spinner' : 'inline'}
        value={toPickerValue(value)}
        timeZoneName={PICKER_TIMEZONE}
        locale={locale}
        accentColor={colors.primary}
        themeVariant={isNight ? 'dark' : 'light'}
        style={styles.calendar}
        onValueChange={(_event, instant) => onChange(fromPickerValue(instant))}
      />
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}

/** Uses the imperative API: the library's component resets its open dialog on each render. */
function DialogDatePicker({ isOpen, value, onChange, onClose }: DatePickerProps) {
  const { t } = useTranslation();
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toPickerValue(value),
      timeZoneName: PICKER_TIMEZONE,
      positiveButton: { label: t('common.done') },
      negativeButton: { label: t('common.cancel') },
      onValueChange(_event, instant) {
        onChange(fromPickerValue(instant));
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    }),
  );

  useEffect(() => {
    if (!isOpen) return;
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [isOpen]);

  return null;
}

export const NativeDatePicker = Platform.OS === 'android' ? DialogDatePicker : InlineDatePicker;

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
