import { account } from './account';
import { common } from './common';
import { reminders } from './reminders';
import { selection } from './selection';
import { weather } from './weather';

export const en = {
  account,
  common,
  reminders,
  selection,
  weather,
};
