const CONFIRMATION_MS = 2000;

/** Makes each `[data-copy]` button copy its text and confirm in its label. */
export function enableCopyButtons() {
  // A page served over plain HTTP has no clipboard, and shows no such button.
  if (!navigator.clipboard) {
    return;
  }
  document.documentElement.classList.add('has-clipboard');
  document.addEventListener('click', async event => {
    const button = event.target.closest('[data-copy]');
    if (!button) {
      return;
    }
    await navigator.clipboard.writeText(button.dataset.copy);
    const label = button.querySelector('span');
    label.textContent = button.dataset.copiedLabel;
    setTimeout(() => {
      label.textContent = button.dataset.label;
    }, CONFIRMATION_MS);
  });
}
