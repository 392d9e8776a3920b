import common from './common.json';
import itemForm from './itemForm.json';
import failure from './failure.json';
import format from './format.json';
import home from './home.json';
import input from './input.json';
import reminders from './reminders.json';
import templates from './templates.json';
import useItem from './useItem.json';

export const en = {
  common,
  itemForm,
  failure,
  format,
  home,
  input,
  reminders,
  templates,
  useItem,
};
