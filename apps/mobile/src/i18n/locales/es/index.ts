import { account } from './account';
import { common } from './common';
import { errorScreens } from './errorScreens';
import { forecast } from './forecast';
import { home } from './home';
import { reminders } from './reminders';
import { routine } from './routine';
import { selection } from './selection';
import { setup } from './setup';
import { weather } from './weather';
import { wind } from './wind';

export const es = {
  account,
  common,
  errorScreens,
  forecast,
  home,
  reminders,
  routine,
  selection,
  setup,
  weather,
  wind,
};
