import calendar from './calendar.json';
import captureOptions from './captureOptions.json';
import common from './common.json';
import editEvent from './editEvent.json';
import errors from './errors.json';
import extracting from './extracting.json';
import guide from './guide.json';
import home from './home.json';
import inbox from './inbox.json';
import paste from './paste.json';
import review from './review.json';
import revision from './revision.json';
import settings from './settings.json';
import sources from './sources.json';

export const en = {
  calendar,
  captureOptions,
  common,
  editEvent,
  errors,
  extracting,
  guide,
  home,
  inbox,
  paste,
  review,
  revision,
  settings,
  sources,
};
