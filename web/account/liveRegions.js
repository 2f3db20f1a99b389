// Replaces the page's `[data-live]` regions with a fresh rendering from the
// server, so that the script holds no markup and no rule of its own.

let pendingRequest;

export function showConnectionNotice(isShown) {
  document.getElementById('connection-notice').hidden = !isShown;
}

/** Reloads the live regions from the current URL. A newer call cancels it. */
export async function refreshLiveRegions() {
  pendingRequest?.abort();
  pendingRequest = new AbortController();
  const {signal} = pendingRequest;

  let response;
  let html;
  try {
    response = await fetch(window.location.href, {signal});
    html = await response.text();
  } catch {
    if (!signal.aborted) {
      showConnectionNotice(true);
    }
    return;
  }

  const isServerError = response.status >= 500;
  showConnectionNotice(isServerError);
  if (isServerError) {
    return;
  }
  const freshPage = new DOMParser().parseFromString(html, 'text/html');
  // Other regions mean another page: signed out, deleted or just published.
  if (listRegionIds(freshPage) !== listRegionIds(document)) {
    window.location.reload();
    return;
  }
  for (const region of document.querySelectorAll('[data-live]')) {
    updateRegion(region, freshPage.getElementById(region.id));
  }
}

function listRegionIds(page) {
  return Array.from(page.querySelectorAll('[data-live]'), ({id}) => id).join();
}

function updateRegion(region, freshRegion) {
  if (region.innerHTML === freshRegion.innerHTML) {
    return;
  }
  const focusedControl = document.activeElement;
  const hadFocus = region.contains(focusedControl);
  region.innerHTML = freshRegion.innerHTML;
  if (hadFocus) {
    Array.from(region.querySelectorAll('a, button'))
      .find(control => control.isEqualNode(focusedControl))
      ?.focus({preventScroll: true});
  }
}
