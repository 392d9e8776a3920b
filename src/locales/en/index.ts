import common from './common.json';
import itemForm from './itemForm.json';
import failure from './failure.json';
import format from './format.json';
import home from './home.json';
import input from './input.json';
import reminders from './reminders.json';
import editLog from './editLog.json';
import itemDetails from './itemDetails.json';
import legal from './legal.json';
import paywall from './paywall.json';
import savings from './savings.json';
import settings from './settings.json';
import stats from './stats.json';
import sync from './sync.json';
import templates from './templates.json';
import transfer from './transfer.json';
import useItem from './useItem.json';

export const en = {
  common,
  itemForm,
  failure,
  format,
  home,
  input,
  reminders,
  editLog,
  itemDetails,
  legal,
  paywall,
  savings,
  settings,
  stats,
  sync,
  templates,
  transfer,
  useItem,
};
