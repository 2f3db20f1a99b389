// Entry of the event page: connects the document's events to the form.
import {actions} from './form/actions';
import {commitState, getDraft, showView, state} from './form/controller';
import {maskPhoneControl, readControl, setFieldValue} from './form/fields';
import {getHistoryView} from './form/navigation';
import {removeScriptNotice, renderState} from './form/render';
import {loadSession, removeExpiredSessions} from './form/session';
import {getStorageKey} from './form/storage';

function runAction(element, domEvent) {
  domEvent.preventDefault();
  if (!state.isSubmitting) {
    actions[element.dataset.action](element);
  }
}

function handleClick(domEvent) {
  const element = domEvent.target.closest('[data-action]:not(form)');
  if (element) {
    runAction(element, domEvent);
  } else if (state.isSubmitting && domEvent.target.name) {
    domEvent.preventDefault();
  }
}

function handleInput(domEvent) {
  const control = domEvent.target;
  const draft = getDraft();
  if (!draft) {
    return;
  }
  if (control.type === 'tel') {
    maskPhoneControl(control, domEvent);
  }
  setFieldValue(draft.values, control.name, readControl(control));
  delete state.fieldErrors[control.name];
  commitState();
}

// Each tap on the link can open another tab, and all share one session.
function handleStorageChange({key}) {
  if (key === getStorageKey(state.event.code) && !state.isSubmitting) {
    state.session = loadSession(state.event.code);
    showView(state.view);
  }
}

document.addEventListener('click', handleClick);
document.addEventListener('submit', domEvent =>
  runAction(domEvent.target, domEvent),
);
document.addEventListener('input', handleInput);
document.addEventListener('change', handleInput);
window.addEventListener('storage', handleStorageChange);
window.addEventListener('online', () => renderState(state));
window.addEventListener('offline', () => renderState(state));

removeScriptNotice();
removeExpiredSessions();
showView(getHistoryView());
