// The history holds one entry for each view on the way to the current one, so
// the browser's Back button and the page's own lead to the same view.
const PARENT_VIEWS = {
  invitation: 'event',
  receipt: 'event',
  identity: 'event',
  decision: 'identity',
  signature: 'decision',
  pad: 'signature',
};

export const ROOT_VIEW = 'event';

export function getParentView(view) {
  return PARENT_VIEWS[view] ?? ROOT_VIEW;
}

export function getHistoryView() {
  return history.state?.view ?? ROOT_VIEW;
}

function getViewPath(view) {
  return view === ROOT_VIEW
    ? [view]
    : [...getViewPath(getParentView(view)), view];
}

/**
 * Returns a function that moves the history to a view. `onTraverse` receives
 * the view that the browser's Back or Forward button leads to.
 */
export function createHistoryUpdater(onTraverse) {
  let targetView = getHistoryView();
  let isRewinding = false;

  function updateHistory(view) {
    targetView = view;
    if (isRewinding) {
      return;
    }
    const targetPath = getViewPath(view);
    const currentPath = getViewPath(getHistoryView());
    const surplusCount = currentPath.filter(
      entry => !targetPath.includes(entry),
    ).length;
    if (surplusCount > 0) {
      isRewinding = true;
      history.go(-surplusCount);
      return;
    }
    for (const entry of targetPath.slice(currentPath.length)) {
      history.pushState({view: entry}, '');
    }
  }

  history.scrollRestoration = 'manual';
  window.addEventListener('popstate', () => {
    if (isRewinding) {
      isRewinding = false;
      updateHistory(targetView);
    } else {
      onTraverse(getHistoryView());
    }
  });
  return updateHistory;
}
