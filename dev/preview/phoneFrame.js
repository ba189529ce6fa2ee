// The app runs in an iframe, so that the window dimensions it reads are a phone's. The window name
// marks that iframe because, unlike the URL, it survives navigation and reloads.
const PHONE_WINDOW_NAME = 'phone';
const MAX_PHONE_WIDTH = 600;

function createElement(tagName, properties) {
  return Object.assign(document.createElement(tagName), properties);
}

export function isSimulatedPhone() {
  return window.name === PHONE_WINDOW_NAME;
}

export function isDesktopWindow() {
  return !isSimulatedPhone() && window.innerWidth > MAX_PHONE_WIDTH;
}

export function showPhoneFrame() {
  const frame = createElement('iframe', {
    name: PHONE_WINDOW_NAME,
    title: 'Entente',
    className: 'phone-frame',
    allow: 'clipboard-write; geolocation',
    src: window.location.href,
  });
  document.body.className = 'desktop';
  document.body.replaceChildren(frame);
}

/** Draws a status bar and a home indicator, and gives the app the matching safe-area insets. */
export function showSystemBars() {
  document.body.className = 'simulated-phone';
  document.body.append(
    createElement('div', { className: 'status-bar' }),
    createElement('div', { className: 'home-indicator' }),
  );
}
