/** Shows a spinner on a submitted form's button and ignores a second press. */
export function preventDoubleSubmits() {
  document.addEventListener('submit', event => {
    const form = event.target;
    if (form.method !== 'post') {
      return;
    }
    if (form.hasAttribute('aria-busy')) {
      event.preventDefault();
    }
    form.setAttribute('aria-busy', 'true');
  });

  // The back button can restore a page with its form still busy.
  window.addEventListener('pageshow', () => {
    for (const form of document.querySelectorAll('form[aria-busy]')) {
      form.removeAttribute('aria-busy');
    }
  });
}
