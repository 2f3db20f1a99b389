import auth from './auth.json';
import common from './common.json';
import documents from './documents.json';
import editor from './editor.json';
import events from './events.json';
import exportStrings from './export.json';
import responses from './responses.json';
import settings from './settings.json';
import sign from './sign.json';

export default {
  auth,
  common,
  documents,
  editor,
  events,
  export: exportStrings,
  responses,
  settings,
  sign,
};
