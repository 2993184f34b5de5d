import { buildTideSource, limitGoodHours } from '../../../test/builders';
import { buildScenario, formatPlan, planScenario } from '../../../test/planning';
import { computePlan } from './computePlan';

describe('windows', () => {
  test('acceptance check 2: good hours from 09:00 to 14:00 give leave 08:30, 09:00–11:00', () => {
    expect(planScenario({ overrideHour: limitGoodHours([9, 14]) })).toMatchObject({
      status: 'ok',
      leaveAt: '2027-06-13T07:30:00.000Z',
      windowStart: '2027-06-13T08:00:00.000Z',
      windowEnd: '2027-06-13T10:00:00.000Z',
      failingFactors: [],
    });
  });

  test('reports how long it stays good and the time of arriving home', () => {
    expect(planScenario({ overrideHour: limitGoodHours([9, 14]) })).toMatchObject({
      goodUntil: '2027-06-13T13:00:00.000Z',
      homeAt: '2027-06-13T10:30:00.000Z',
    });
  });

  test('lists only the full windows of later runs', () => {
    const plan = planScenario({ overrideHour: limitGoodHours([8, 10], [12, 13], [16, 19]) });
    expect(plan).toMatchObject({ laterWindows: [{ windowStart: '2027-06-13T15:00:00.000Z' }] });
  });

  test('starts with the first hour that lies wholly after sunrise', () => {
    expect(formatPlan(planScenario())).toBe('ok: leave 06:30, 07:00–09:00');
  });

  test('ends with the last hour that lies wholly before sunset', () => {
    const plan = planScenario({ overrideHour: limitGoodHours([20, 24]) });
    expect(formatPlan(plan)).toBe('partial: leave 19:30, 20:00–21:00');
  });

  test('uses the rest of a run that has begun', () => {
    const plan = planScenario({ nowTime: '10:05', overrideHour: limitGoodHours([9, 18]) });
    expect(formatPlan(plan)).toBe('ok: leave 10:30, 11:00–13:00');
  });

  test('accepts a leave time equal to now', () => {
    expect(formatPlan(planScenario({ nowTime: '10:30' }))).toBe('ok: leave 10:30, 11:00–13:00');
  });

  test('moves to the next run when the leave time has passed', () => {
    const plan = planScenario({
      nowTime: '09:00',
      overrideHour: limitGoodHours([9, 11], [15, 17]),
    });
    expect(formatPlan(plan)).toBe('ok: leave 14:30, 15:00–17:00');
  });

  test('flags a leave time on the previous date', () => {
    expect(planScenario({ routine: { travelMin: 600 } })).toMatchObject({
      leaveAt: '2027-06-12T20:00:00.000Z',
      leavesOnPreviousDate: true,
    });
  });

  test('ends a run at a missing hour', () => {
    const plan = planScenario({ overrideHour: ({ hour }) => (hour === 8 ? null : {}) });
    expect(formatPlan(plan)).toBe('ok: leave 08:30, 09:00–11:00');
  });
});

describe('partial plans', () => {
  test('a run of half the stay is partial and ends with the run', () => {
    const plan = planScenario({ overrideHour: limitGoodHours([9, 10]) });
    expect(formatPlan(plan)).toBe('partial: leave 08:30, 09:00–10:00');
  });

  test('a run shorter than half the stay gives none', () => {
    const plan = planScenario({ routine: { stayMin: 121 }, overrideHour: limitGoodHours([9, 10]) });
    expect(plan.status).toBe('none');
  });

  test('a full window beats an earlier partial one', () => {
    const plan = planScenario({ overrideHour: limitGoodHours([8, 9], [15, 17]) });
    expect(formatPlan(plan)).toBe('ok: leave 14:30, 15:00–17:00');
  });

  test('takes the longest run, and the earliest on a tie', () => {
    const overrideHour = limitGoodHours([7, 9], [10, 13], [15, 18]);
    const plan = planScenario({ routine: { stayMin: 240 }, overrideHour });
    expect(formatPlan(plan)).toBe('partial: leave 09:30, 10:00–13:00');
  });
});

describe('weather factors', () => {
  const routine = { windMinKmh: 5 };

  test.each([{ tempC: 18 }, { tempC: 32 }, { windKmh: 5 }, { windKmh: 25 }, { rainPct: 30 }])(
    'bounds are inclusive: %j passes',
    (values) => {
      expect(planScenario({ routine, overrideHour: () => values }).status).toBe('ok');
    },
  );

  test.each([
    [{ tempC: 17.9 }, 'temperature', 'tooCold', 18],
    [{ tempC: 32.1 }, 'temperature', 'tooHot', 32],
    [{ windKmh: 4.9 }, 'wind', 'tooCalm', 5],
    [{ windKmh: 25.1 }, 'wind', 'tooWindy', 25],
    [{ rainPct: 31 }, 'rain', 'rainLikely', 30],
  ])('%j fails %s as %s', (values, factor, reason, limit) => {
    expect(planScenario({ routine, overrideHour: () => values }).failures).toMatchObject([
      { factor, reason, limit },
    ]);
  });

  test('a missing rain probability passes', () => {
    expect(planScenario({ overrideHour: () => ({ rainPct: null }) }).status).toBe('ok');
  });

  test('a thunderstorm rules out its hour and the hour on each side', () => {
    const plan = planScenario({
      overrideHour: ({ hour }) => (hour === 9 ? { weatherCode: 95 } : {}),
    });
    expect(formatPlan(plan)).toBe('ok: leave 10:30, 11:00–13:00');
  });

  test('a thunderstorm fails rain whatever the probability', () => {
    const plan = planScenario({ overrideHour: () => ({ weatherCode: 99, rainPct: 0 }) });
    expect(plan.failures).toMatchObject([{ factor: 'rain', reason: 'thunderstorm' }]);
  });

  test('cautions do not change the status', () => {
    const overrideHour = () => ({ waveM: 3, gustKmh: 70, uvIndex: 11, waterTempC: 10 });
    expect(planScenario({ overrideHour }).status).toBe('ok');
  });
});

describe('tide, with a low at 11:20 and a high at 17:32', () => {
  const EXPECTED_PLANS = [
    ['rising', 'ok: leave 10:30, 11:00–13:00'],
    ['falling', 'ok: leave 06:30, 07:00–09:00'],
    ['nearLow', 'ok: leave 09:30, 10:00–12:00'],
    ['nearHigh', 'ok: leave 15:30, 16:00–18:00'],
  ] as const;

  test.each(EXPECTED_PLANS)(
    '%s is evaluated at the midpoint of each hour',
    (tidePref, expected) => {
      expect(formatPlan(planScenario({ routine: { tidePref } }))).toBe(expected);
    },
  );

  test.each(EXPECTED_PLANS)('%s needs only the extremes', (tidePref, expected) => {
    const { tidePoints } = buildScenario().forecast;
    const extremes = tidePoints.filter((point) => point.type !== 'intermediate');
    expect(formatPlan(planScenario({ routine: { tidePref }, tidePoints: extremes }))).toBe(
      expected,
    );
  });

  test.each(['inland', 'negligible'] as const)('passes where the tide is %s', (kind) => {
    const tideSource = buildTideSource({ kind });
    const plan = planScenario({ routine: { tidePref: 'nearHigh' }, tideSource, tidePoints: [] });
    expect(formatPlan(plan)).toBe('ok: leave 06:30, 07:00–09:00');
  });
});

describe('no window', () => {
  test('acceptance check 3: wind of 20 against a maximum of 10 lists wind and no leave time', () => {
    const plan = planScenario({
      routine: { windMaxKmh: 10 },
      overrideHour: () => ({ windKmh: 20 }),
    });
    expect(plan).toMatchObject({ status: 'none', leaveAt: null, failingFactors: ['wind'] });
  });

  test('a reason that holds all day reports the range of the whole day', () => {
    const plan = planScenario({ overrideHour: ({ hour }) => ({ windKmh: 21 + hour }) });
    expect(plan.failures).toMatchObject([{ isAllDay: true, observed: { min: 28, max: 41 } }]);
  });

  test('failing factors come from the span with the fewest failed checks', () => {
    const plan = planScenario({
      overrideHour: ({ hour }) => (hour < 15 ? { tempC: 10, windKmh: 40 } : { rainPct: 80 }),
    });
    expect(plan.failures).toMatchObject([{ factor: 'rain', isAllDay: false }]);
  });

  test('the earliest span wins a tie', () => {
    const plan = planScenario({
      overrideHour: ({ hour }) => (hour < 15 ? { tempC: 10 } : { rainPct: 80 }),
    });
    expect(plan.failingFactors).toEqual(['temperature']);
  });

  test('too little daylight left is the only factor', () => {
    const plan = planScenario({ nowTime: '19:15', overrideHour: () => ({ windKmh: 40 }) });
    expect(plan.failures).toMatchObject([
      { factor: 'daylight', reason: 'tooLittleDaylight', observed: 60, limit: 120 },
    ]);
  });

  test('after sunset the status is none', () => {
    expect(planScenario({ nowTime: '22:40' })).toMatchObject({
      status: 'none',
      failingFactors: ['daylight'],
    });
  });
});

describe('missing data', () => {
  const unavailableTide = { tideSource: buildTideSource({ kind: 'unavailable' }), tidePoints: [] };

  test('a date beyond the forecast is noData without a leave time', () => {
    expect(computePlan({ ...buildScenario(), date: '2027-07-01' })).toMatchObject({
      status: 'noData',
      missingData: 'forecast',
      leaveAt: null,
    });
  });

  test('an empty forecast is noData', () => {
    expect(planScenario({ hours: [] }).status).toBe('noData');
  });

  test('a missing reachable hour turns none into noData', () => {
    const plan = planScenario({ overrideHour: ({ hour }) => (hour === 15 ? null : { tempC: 5 }) });
    expect(plan.status).toBe('noData');
  });

  test('a missing hour that is out of reach leaves the status none', () => {
    const plan = planScenario({
      nowTime: '12:00',
      overrideHour: ({ hour }) => (hour === 9 ? null : { tempC: 5 }),
    });
    expect(plan.status).toBe('none');
  });

  test('an unavailable tide is noData when the routine needs it', () => {
    expect(planScenario({ ...unavailableTide, routine: { tidePref: 'rising' } })).toMatchObject({
      status: 'noData',
      missingData: 'tide',
    });
  });

  test('an unavailable tide does not matter to a routine for any tide', () => {
    expect(planScenario(unavailableTide).status).toBe('ok');
  });

  test('tide points that do not cover the date are noData', () => {
    const tidePoints = buildScenario().forecast.tidePoints.slice(0, 12);
    expect(planScenario({ tidePoints, routine: { tidePref: 'nearLow' } })).toMatchObject({
      status: 'noData',
      missingData: 'tide',
    });
  });
});
