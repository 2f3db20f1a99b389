import {applyModel, selectAll, setChildren} from './dom';
import {fillControls, renderFieldErrors} from './fields';
import {buildModel, buildReceiptModel} from './model';
import {getActiveDraft} from './session';
import {drawSignature} from './signatureImage';
import {getSelectedReceipt} from './state';

/** Updates what can change while one view is on display. */
export function renderState(state) {
  const model = buildModel(state);
  applyModel(document, model);
  renderFieldErrors(state.fieldErrors, state.messages);
  for (const button of selectAll('[data-needs-connection]')) {
    button.disabled = model.isOffline;
    button.setAttribute('aria-disabled', model.isOffline || model.isSubmitting);
  }
}

function renderReceiptList({session, event}) {
  const {content} = document.getElementById('receipt-row');
  const rows = session.receipts.map(receipt => {
    const row = content.firstElementChild.cloneNode(true);
    applyModel(row, buildReceiptModel(receipt, event));
    // The row must not follow the page's model, which has the selected receipt.
    for (const element of selectAll('*', row)) {
      delete element.dataset.if;
      delete element.dataset.unless;
      delete element.dataset.text;
    }
    row.querySelector('button').dataset.receiptUrl = receipt.receiptUrl;
    return row;
  });
  setChildren(document.getElementById('receipt-list'), rows);
}

function renderSignaturePreview({strokes}) {
  setChildren(
    document.getElementById('signature-preview'),
    strokes.length > 0 ? [drawSignature(strokes)] : [],
  );
}

/** Displays `state.view` with the session's content. Returns its element. */
export function renderView(state) {
  const draft = getActiveDraft(state.session);
  if (draft) {
    fillControls(draft.values);
  }
  if (state.view === 'event') {
    renderReceiptList(state);
  } else if (state.view === 'signature') {
    renderSignaturePreview(draft);
  } else if (state.view === 'receipt') {
    document.getElementById('receipt-link').href =
      getSelectedReceipt(state).receiptUrl;
  }
  renderState(state);

  const views = selectAll('[data-view]');
  for (const view of views) {
    view.hidden = view.dataset.view !== state.view;
  }
  return views.find(view => !view.hidden);
}

/** Replaces the event's markup with that of `html`, a newer rendering. */
export function replaceEventPage(html) {
  const newDocument = new DOMParser().parseFromString(html, 'text/html');
  document
    .getElementById('event-page')
    .replaceWith(newDocument.getElementById('event-page'));
  document.title = newDocument.title;
  removeScriptNotice();
}

export function removeScriptNotice() {
  document.getElementById('script-notice')?.remove();
}
