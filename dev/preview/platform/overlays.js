/** Creates a DOM element with the given attributes and children. */
export function createElement(tagName, attributes, ...children) {
  const element = document.createElement(tagName);
  Object.entries(attributes).forEach(([name, value]) => element.setAttribute(name, value));
  element.append(...children);
  return element;
}

/** Shows `banner` at the top of the page, where the phone's system would draw over the app. */
export function showBanner(banner, durationMs) {
  let container = document.querySelector('.stand-in-banners');
  if (!container) {
    container = createElement('div', { class: 'stand-in-banners' });
    document.body.append(container);
  }
  container.append(banner);
  if (durationMs) {
    setTimeout(() => banner.remove(), durationMs);
  }
}

/** Shows a system dialog and resolves to the label of the pressed button, or '' on Escape. */
export function showDialog({ title, message, buttonLabels = [] }) {
  const buttons = buttonLabels.map((label) => createElement('button', { value: label }, label));
  const dialog = createElement(
    'dialog',
    { class: 'stand-in-dialog', 'aria-label': title },
    createElement('h2', {}, title),
    createElement('p', {}, message),
    createElement('form', { method: 'dialog', class: 'stand-in-actions' }, ...buttons),
  );
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue);
    });
  });
}
