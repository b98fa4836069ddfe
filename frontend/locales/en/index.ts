import auth from './auth.json';
import build from './build.json';
import checks from './checks.json';
import common from './common.json';
import compare from './compare.json';
import courses from './courses.json';
import editor from './editor.json';
import errors from './errors.json';
import exportSection from './export.json';
import importSection from './import.json';
import map from './map.json';
import settings from './settings.json';
import sharing from './sharing.json';
import sync from './sync.json';
import tabs from './tabs.json';

export default {
  auth,
  build,
  checks,
  common,
  compare,
  courses,
  editor,
  errors,
  export: exportSection,
  import: importSection,
  map,
  settings,
  sharing,
  sync,
  tabs,
};
