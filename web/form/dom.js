export function selectAll(selector, root = document) {
  return Array.from(root.querySelectorAll(selector));
}

/** Replaces each `%{name}` of a translated string with `values[name]`. */
export function interpolate(template, values) {
  return template.replace(/%\{(\w+)\}/g, (_, name) => values[name] ?? '');
}

/**
 * Applies `model` to the server-rendered markup under `root`. `data-if` and
 * `data-unless` name the property that shows or hides an element, and
 * `data-text` is the template of its text.
 */
export function applyModel(root, model) {
  for (const element of selectAll('[data-if]', root)) {
    element.hidden = !model[element.dataset.if];
  }
  for (const element of selectAll('[data-unless]', root)) {
    element.hidden = Boolean(model[element.dataset.unless]);
  }
  for (const element of selectAll('[data-text]', root)) {
    const text = interpolate(element.dataset.text, model);
    // Screen readers announce an alert again whenever its text is replaced.
    if (element.textContent !== text) {
      element.textContent = text;
    }
  }
}

export function setChildren(parent, children) {
  parent.textContent = '';
  parent.append(...children);
}
