import '../../i18n/i18n';

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { getLocalClock, resolveLocalTime } from '../../domain/time/zonedTime';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { NativeDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('../../components/ui/useScreenLayout', () => ({
  useScreenLayout: () => ({ isShort: false }),
}));
jest.mock('../../components/ui/Sheet', () => ({
  Sheet: ({ isOpen, children }: { isOpen: boolean; children: ReactNode }) => isOpen && children,
}));

const nativePicker = jest.mocked(
  Platform.OS === 'ios' ? DateTimePicker : DateTimePickerAndroid.open,
);

function renderPicker(isOpen: boolean) {
  const onChange = jest.fn();
  render(
    <ThemeProvider isNight={false}>
      <NativeDatePicker
        isOpen={isOpen}
        title="First day"
        value="2027-03-14"
        onChange={onChange}
        onClose={jest.fn()}
      />
    </ThemeProvider>,
  );
  return onChange;
}

/**
 * Behaves as the native pickers do: they work in `timeZoneName`, or else in the device's zone, and
 * return the chosen date at the time of day of `value`.
 */
function openNativePicker(deviceTimezone: string) {
  const onChange = renderPicker(true);
  const [{ value, timeZoneName = deviceTimezone, onValueChange }] = nativePicker.mock.calls[0]!;
  const { date: shownDate, time } = getLocalClock(value, timeZoneName);
  function chooseDate(date: string) {
    const timestamp = resolveLocalTime(date, time, timeZoneName);
    onValueChange?.({ nativeEvent: { timestamp, utcOffset: 0 } }, new Date(timestamp));
  }
  return { shownDate, chooseDate, onChange };
}

beforeEach(() => nativePicker.mockClear());

it('shows nothing until it is opened', () => {
  renderPicker(false);
  expect(nativePicker).not.toHaveBeenCalled();
});

describe.each(['Pacific/Kiritimati', 'America/Los_Angeles'])('on a device in %s', (timezone) => {
  it('shows the given calendar date', () => {
    expect(openNativePicker(timezone).shownDate).toBe('2027-03-14');
  });

  it.each(['2027-01-01', '2027-11-07', '2027-12-31'])('returns the chosen date %s', (date) => {
    const { chooseDate, onChange } = openNativePicker(timezone);
    chooseDate(date);
    expect(onChange).toHaveBeenCalledWith(date);
  });
});
