import { listTimeChoices } from './timeChoices';

it('lists home times after midnight last', () => {
  expect(listTimeChoices('latestHomeTime', null).join(' ')).toMatch(
    /^09:00 .* 23:30 00:00 .* 03:30$/,
  );
});

it('includes a stored time that lies between two half hours', () => {
  expect(listTimeChoices('earliestLeaveTime', '08:10').join(' ')).toContain('08:00 08:10 08:30');
});
