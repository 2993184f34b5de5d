import { buildInstant, limitGoodHours, TEST_TOMORROW } from '../../../test/builders';
import { formatPlan, planScenario, type Scenario } from '../../../test/planning';
import { convertToMetric } from '../units/conversion';

describe('maximum UV, gust and wave height', () => {
  test.each([
    [{ maxUvIndex: 4 }, { factor: 'uv', observed: { max: 5 }, limit: 4 }],
    [{ maxGustKmh: 18 }, { factor: 'gust', observed: { max: 19 }, limit: 18 }],
    [{ maxWaveM: 0 }, { factor: 'wave', observed: { max: 0.8 }, limit: 0 }],
  ])('%j fails with the observed value and the limit', (routine, expected) => {
    expect(planScenario({ routine }).failures).toMatchObject([expected]);
  });

  test('a value equal to its limit passes', () => {
    const routine = { maxUvIndex: 5, maxGustKmh: 19, maxWaveM: 0.8 };
    expect(planScenario({ routine }).status).toBe('ok');
  });

  test('a limit whose data is missing does not block the window', () => {
    const plan = planScenario({ routine: { maxWaveM: 0 }, overrideHour: () => ({ waveM: null }) });
    expect(plan.status).toBe('ok');
  });
});

describe('leave and home limits', () => {
  test('the window starts at the first hour that the earliest leave time reaches', () => {
    const plan = planScenario({ routine: { earliestLeaveTime: '09:45' } });
    expect(formatPlan(plan)).toBe('ok: leave 10:30, 11:00–13:00');
  });

  test('the earliest leave time rules out leaving on the previous date', () => {
    const plan = planScenario({ routine: { earliestLeaveTime: '05:00', travelMin: 600 } });
    expect(formatPlan(plan)).toBe('ok: leave 05:00, 15:00–17:00');
  });

  test('a stay may use the part of an hour before the home limit', () => {
    const routine = { latestHomeTime: '13:00', stayMin: 90 };
    const plan = planScenario({ routine, overrideHour: limitGoodHours([11, 18]) });
    expect(formatPlan(plan)).toBe('ok: leave 10:30, 11:00–12:30');
  });

  test('a run that the home limit clips below half the stay names the limit', () => {
    const routine = { latestHomeTime: '07:45', stayMin: 60 };
    expect(planScenario({ routine }).failures).toMatchObject([
      { reason: 'homeTooLate', observed: '2027-06-13T07:30:00.000Z', limit: '07:45' },
    ]);
  });

  test('an earliest leave time after the daylight names the limit', () => {
    const plan = planScenario({ routine: { earliestLeaveTime: '21:00' } });
    expect(plan.failingFactors).toEqual(['earliestLeave']);
  });

  test('a home time after midnight means the following night', () => {
    const plan = planScenario({ routine: { latestHomeTime: '00:30' } });
    expect(formatPlan(plan)).toBe('ok: leave 06:30, 07:00–09:00');
  });
});

describe('a parent in Lisbon: near low tide, UV at most 6, home by 13:00', () => {
  const planForLowTide = (time: string) =>
    planScenario({
      routine: { tidePref: 'nearLow', maxUvIndex: 6, latestHomeTime: '13:00' },
      lowTideAt: buildInstant(TEST_TOMORROW, time),
      overrideHour: ({ hour }) => ({ uvIndex: hour >= 11 && hour < 16 ? 9 : 4 }),
    });

  test('gets the full stay at a morning low', () => {
    expect(formatPlan(planForLowTide('09:20'))).toBe('ok: leave 07:30, 08:00–10:00');
  });

  test('leaves the beach before the midday sun', () => {
    expect(formatPlan(planForLowTide('11:20'))).toBe('partial: leave 09:30, 10:00–11:00');
  });

  test.each(['13:00', '17:00'])('gets no window at a %s low', (time) => {
    expect(planForLowTide(time).status).toBe('none');
  });
});

describe('a kitesurfer at Tarifa: 14–24 knots, westerly, gusts to 30 knots', () => {
  const location = { lat: 36.03, lon: -5.63, timezone: 'Europe/Madrid' };
  const routine: Scenario['routine'] = {
    windMinKmh: convertToMetric(14, 'knots'),
    windMaxKmh: convertToMetric(24, 'knots'),
    maxGustKmh: convertToMetric(30, 'knots'),
    windDirections: ['W'],
  };
  const planForWind = (windDirDeg: number, gustKmh: number) =>
    planScenario({ location, routine, overrideHour: () => ({ windKmh: 35, windDirDeg, gustKmh }) });

  test('gets a window in a westerly', () => {
    expect(planForWind(265, 48).status).toBe('ok');
  });

  test('gets no window in an easterly, and the reason says so', () => {
    expect(planForWind(95, 48)).toMatchObject({
      status: 'none',
      failures: [{ reason: 'wrongWindDirection', observed: 'E', limit: ['W'], isAllDay: true }],
    });
  });

  test('gets no window in a gusty westerly', () => {
    expect(planForWind(265, 60).failingFactors).toEqual(['gust']);
  });
});
