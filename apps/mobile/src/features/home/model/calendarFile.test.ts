import { buildPlace, buildPlanInput, TEST_TIMEZONE } from '../../../../test/builders';
import { computePlan, hasWindow } from '../../../domain/plan/computePlan';
import { getFormatter } from '../../../i18n/useFormatter';
import { buildCalendarFile } from './calendarFile';

function listCalendarLines(placeName: string): string[] {
  const plan = computePlan(buildPlanInput());
  if (!hasWindow(plan)) throw new Error(`Expected a window, received status ${plan.status}`);
  const place = buildPlace({ name: placeName });
  return buildCalendarFile(place, plan, getFormatter(TEST_TIMEZONE)).text.split('\r\n');
}

it('runs from leaving to being home, in UTC', () => {
  expect(listCalendarLines('Carcavelos')).toEqual(
    expect.arrayContaining(['DTSTART:20270613T053000Z', 'DTEND:20270613T083000Z']),
  );
});

it('escapes separators in the place name', () => {
  expect(listCalendarLines('Praia; A, B')).toContain('SUMMARY:Beach: Praia\\; A\\, B');
});

it('keeps a line break in the place name from starting a property', () => {
  const lines = listCalendarLines('A\r\nBEGIN:VEVENT');
  expect(lines.filter((line) => line.startsWith('BEGIN:VEVENT'))).toHaveLength(1);
});
