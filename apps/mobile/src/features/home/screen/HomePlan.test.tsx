import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';

import {
  buildForecast,
  buildInstant,
  buildPlace,
  buildRoutine,
  buildTideSource,
  limitGoodHours,
  TEST_PLACE_ID,
  TEST_TOMORROW,
} from '../../../../test/builders';
import { createTestAdapters } from '../../../../test/createTestAdapters';
import { dragPan, releasePan, trackRenderedElements } from '../../../../test/dragging';
import { advanceTime } from '../../../../test/renderApp';
import { renderHome } from '../../../../test/renderHome';
import { useDeviceStore } from '../../../services/device/deviceStore';
import { useRecordStore } from '../../../services/storage/recordStore';
import { useSelectionStore } from '../../../services/storage/selectionStore';

const GOOD_MORNING = { overrideHour: limitGoodHours([9, 14]) };
const WINDY_TOMORROW = {
  overrideHour: ({ date }: { date: string }) => (date === TEST_TOMORROW ? { windKmh: 28 } : {}),
};

describe('a plan with a window', () => {
  it('acceptance check 2: shows the leave time and the window', async () => {
    await renderHome({ forecast: GOOD_MORNING });
    expect(screen.getByLabelText('Leave at 08:30')).toBeOnTheScreen();
    expect(screen.getByText('On the sand 09:00–11:00')).toBeOnTheScreen();
  });

  it('says how long it stays good', async () => {
    await renderHome({ forecast: GOOD_MORNING });
    expect(screen.getByText(/It stays good until 14:00/)).toBeOnTheScreen();
  });

  it('lists a later window of the same day', async () => {
    await renderHome({ forecast: { overrideHour: limitGoodHours([9, 12], [16, 19]) } });
    expect(screen.getByText('Later: leave at 15:30')).toBeOnTheScreen();
  });

  it('warns when only part of the stay fits', async () => {
    await renderHome({ forecast: { overrideHour: limitGoodHours([9, 10]) } });
    expect(screen.getByText(/Only 1 h of your 2 h stay fits/)).toBeOnTheScreen();
  });

  it('says when the person leaves on the previous date', async () => {
    await renderHome({ routine: { travelMin: 600 } });
    expect(screen.getByLabelText('Leave the day before, at 21:00')).toBeOnTheScreen();
  });

  it('shows a caution without withdrawing the leave time', async () => {
    await renderHome({ forecast: { overrideHour: () => ({ waveM: 2.4 }) } });
    expect(screen.getAllByText('Big waves, 2.4 m')[0]).toBeOnTheScreen();
    expect(screen.getByText('Perfect timing')).toBeOnTheScreen();
  });

  it('reports a limit whose data is missing as unchecked', async () => {
    await renderHome({
      routine: { maxWaveM: 1 },
      forecast: { overrideHour: () => ({ waveM: null }) },
    });
    expect(screen.getAllByText('Not checked: Waves')[0]).toBeOnTheScreen();
  });

  it('follows a 12-hour device', async () => {
    await renderHome({ forecast: GOOD_MORNING });
    act(() => useDeviceStore.setState({ uses24HourClock: false }));
    await advanceTime();
    expect(screen.getByText('On the sand 9:00 AM–11:00 AM')).toBeOnTheScreen();
  });

  it('shows imperial units', async () => {
    await renderHome({ settings: { units: 'imperial' } });
    expect(screen.getByText('7 mph')).toBeOnTheScreen();
  });

  it('opens directions in the maps app', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderHome();
    fireEvent.press(screen.getByText('Directions'));
    const parameter = Platform.OS === 'ios' ? 'daddr' : 'destination';
    expect(openUrl).toHaveBeenCalledWith(expect.stringContaining(`${parameter}=38.679,-9.336`));
  });

  it('shares a calendar file', async () => {
    const { adapters } = await renderHome({ forecast: GOOD_MORNING });
    fireEvent.press(screen.getByText('Add to calendar'));
    expect(adapters.shareFile.mock.calls[0]?.[0].text).toContain('DTSTART:20270613T073000Z');
  });
});

describe('a plan without a window', () => {
  it('acceptance check 3: names the wind and shows no leave time', async () => {
    await renderHome({
      routine: { windMaxKmh: 10 },
      forecast: { overrideHour: () => ({ windKmh: 20 }) },
    });
    expect(screen.getByRole('heading', { name: 'No suitable window' })).toBeOnTheScreen();
    expect(screen.getByText('Wind stays at 20 km/h. Your limit is 10 km/h.')).toBeOnTheScreen();
    expect(screen.queryByText(/leave at/i)).toBeNull();
  });

  it('names an easterly to a kitesurfer who needs a westerly', async () => {
    await renderHome({
      routine: { windDirections: ['W'] },
      forecast: { overrideHour: () => ({ windDirDeg: 90 }) },
    });
    expect(screen.getByText('The wind comes from E. You only allow W.')).toBeOnTheScreen();
  });

  it('opens the next good day', async () => {
    await renderHome({ forecast: WINDY_TOMORROW });
    fireEvent.press(screen.getByText('Monday works'));
    expect(screen.getByRole('radio', { name: /14 June/, checked: true })).toBeOnTheScreen();
  });

  it('opens another saved beach that works on the date', async () => {
    const otherPlace = buildPlace({
      id: '00000000-0000-4000-8000-000000000002',
      name: 'Meco',
      lat: 38.5,
    });
    const adapters = createTestAdapters();
    adapters.server.handlers['GET /forecast'] = ({ query }) =>
      buildForecast(query.lat === '38.5' ? {} : WINDY_TOMORROW);
    const routines = [buildRoutine(), buildRoutine({ placeId: otherPlace.id })];
    await renderHome({ adapters, records: { places: [buildPlace(), otherPlace], routines } });
    await advanceTime();
    fireEvent.press(screen.getByText('Meco works that day'));
    expect(useSelectionStore.getState()).toMatchObject({
      placeId: otherPlace.id,
      date: TEST_TOMORROW,
    });
  });

  it('applies the smallest change in one tap', async () => {
    await renderHome({ forecast: WINDY_TOMORROW });
    fireEvent.press(screen.getByText('Allow 3 km/h more wind'));
    await advanceTime();
    expect(screen.getByText('Perfect timing')).toBeOnTheScreen();
  });

  it('undoes an applied change', async () => {
    await renderHome({ forecast: WINDY_TOMORROW });
    fireEvent.press(screen.getByText('Allow 3 km/h more wind'));
    await advanceTime(500);
    fireEvent.press(screen.getByText('Undo'));
    await advanceTime();
    expect(screen.getByText(/Your limit is 25 km\/h/)).toBeOnTheScreen();
  });

  it('restores no routine when Undo follows the deletion of the place', async () => {
    await renderHome({ forecast: WINDY_TOMORROW });
    fireEvent.press(screen.getByText('Allow 3 km/h more wind'));
    act(() => useRecordStore.getState().deletePlace(TEST_PLACE_ID));
    await advanceTime(500);
    fireEvent.press(screen.getByText('Undo'));
    await advanceTime();
    expect(useRecordStore.getState().routines).toEqual([]);
  });

  it('offers the routine when nothing else helps', async () => {
    await renderHome({ forecast: { overrideHour: () => ({ weatherCode: 95 }) } });
    expect(screen.getByText('See which limits give good days')).toBeOnTheScreen();
  });

  it('says that the checked weather does not cover a missing date', async () => {
    await renderHome({ forecast: { dayCount: 1 } });
    expect(screen.getByText('Checked weather does not cover this window')).toBeOnTheScreen();
  });
});

describe('the date selector', () => {
  it('acceptance check 8: shows seven consecutive dates across the spring change', async () => {
    await renderHome({ now: buildInstant('2027-03-27', '23:30'), selection: {} });
    const dayNumbers = screen
      .getAllByRole('radio')
      .map((day) => Number(within(day).getByText(/^\d+$/).props.children));
    expect(dayNumbers).toEqual([27, 28, 29, 30, 31, 1, 2]);
  });

  it('opens on tomorrow once the sun has set', async () => {
    await renderHome({ now: buildInstant('2027-06-12', '22:40'), selection: {} });
    expect(screen.getByRole('radio', { name: /13 June/, checked: true })).toBeOnTheScreen();
  });
});

describe('the Now card', () => {
  it('describes the present while another date is selected', async () => {
    await renderHome({ forecast: GOOD_MORNING });
    const nowCard = within(screen.getByTestId('now-card'));
    expect(nowCard.getByText('You’d arrive at 08:35')).toBeOnTheScreen();
    expect(nowCard.getByText('Too windy · 40 km/h')).toBeOnTheScreen();
  });

  it('follows the clock', async () => {
    await renderHome();
    await advanceTime(60_000);
    expect(screen.getByText('You’d arrive at 08:36')).toBeOnTheScreen();
  });
});

describe('the timeline', () => {
  it('selects the hour at which a drag ends', async () => {
    await renderHome();
    await dragPan('timeline-pan', 100, 50);
    await releasePan('timeline-pan', 0);
    expect(useSelectionStore.getState().hour).toBe(
      buildInstant(TEST_TOMORROW, '05:00').toISOString(),
    );
  });

  it('renders nothing but the readout during a drag', async () => {
    await renderHome();
    const listRenderedElements = trackRenderedElements();
    await dragPan('timeline-pan', 100, 10);
    expect(listRenderedElements()).toEqual([
      screen.getByTestId('timeline-readout'),
      screen.getByText(/^10:00 · 23°/),
      screen.getByText('Suits your routine'),
    ]);
  });

  it('steps by an hour for a screen reader', async () => {
    const hour = buildInstant(TEST_TOMORROW, '14:00').toISOString();
    await renderHome({ selection: { date: TEST_TOMORROW, hour } });
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: /^15:00/ });
  });

  it('says why an inland place has no tide', async () => {
    await renderHome({
      forecast: { tidePoints: [], tideSource: buildTideSource({ kind: 'inland' }) },
    });
    expect(screen.getByText('This place is inland, so it has no tide.')).toBeOnTheScreen();
  });
});
