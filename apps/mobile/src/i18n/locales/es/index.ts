import { account } from './account';
import { common } from './common';
import { errorScreens } from './errorScreens';
import { forecast } from './forecast';
import { home } from './home';
import { legal } from './legal';
import { places } from './places';
import { reminders } from './reminders';
import { routine } from './routine';
import { selection } from './selection';
import { settings } from './settings';
import { setup } from './setup';
import { sharing } from './sharing';
import { support } from './support';
import { trips } from './trips';
import { weather } from './weather';
import { week } from './week';
import { welcome } from './welcome';
import { wind } from './wind';

export const es = {
  account,
  common,
  errorScreens,
  forecast,
  home,
  legal,
  places,
  reminders,
  routine,
  selection,
  settings,
  setup,
  sharing,
  support,
  trips,
  weather,
  week,
  welcome,
  wind,
};
