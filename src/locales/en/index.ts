import common from './common.json';
import itemForm from './itemForm.json';
import format from './format.json';
import input from './input.json';
import reminders from './reminders.json';
import templates from './templates.json';

export const en = {
  common,
  itemForm,
  format,
  input,
  reminders,
  templates,
};
