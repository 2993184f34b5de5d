import { account } from './account';
import { common } from './common';
import { errorScreens } from './errorScreens';
import { forecast } from './forecast';
import { home } from './home';
import { places } from './places';
import { reminders } from './reminders';
import { routine } from './routine';
import { selection } from './selection';
import { setup } from './setup';
import { sharing } from './sharing';
import { trips } from './trips';
import { weather } from './weather';
import { week } from './week';
import { wind } from './wind';

export const fr = {
  account,
  common,
  errorScreens,
  forecast,
  home,
  places,
  reminders,
  routine,
  selection,
  setup,
  sharing,
  trips,
  weather,
  week,
  wind,
};
