import calendar from './calendar.json';
import common from './common.json';
import editing from './editing.json';
import explorer from './explorer.json';
import health from './health.json';
import historyImport from './history-import.json';
import insights from './insights.json';
import journal from './journal.json';
import library from './library.json';
import onboarding from './onboarding.json';
import recording from './recording.json';
import settings from './settings.json';
import shortcuts from './shortcuts.json';
import storage from './storage.json';
import timeline from './timeline.json';
import widgets from './widgets.json';

export const en = {
  calendar,
  common,
  editing,
  explorer,
  health,
  historyImport,
  insights,
  journal,
  library,
  onboarding,
  recording,
  settings,
  shortcuts,
  storage,
  timeline,
  widgets,
};
