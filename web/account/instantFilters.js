import {refreshLiveRegions} from './liveRegions';

const TYPING_DEBOUNCE_MS = 150;

/** Applies the search and filters as they change, and keeps them in the URL. */
export function enableInstantFilters() {
  const form = document.getElementById('response-filters');
  if (!form) {
    return;
  }
  let timer;

  function handleChange(event) {
    event.preventDefault();
    clearTimeout(timer);
    timer = setTimeout(() => {
      const url = new URL(window.location.href);
      const fields = Array.from(new FormData(form));
      url.search = new URLSearchParams(fields.filter(([, value]) => value));
      window.history.replaceState(null, '', url);
      refreshLiveRegions();
    }, TYPING_DEBOUNCE_MS);
  }

  form.addEventListener('input', handleChange);
  form.addEventListener('submit', handleChange);
}
