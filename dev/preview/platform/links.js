import { createBufferedEmitter } from '../../../src/platform/createBufferedEmitter';
import { storeBlob } from './files';
import { createElement, showBanner } from './overlays';

const LINK_FRAGMENT_PREFIX = '#entente://';
const BANNER_DURATION_MS = 5000;

/** Returns the link in the page's fragment and removes it, so that it can be opened again. */
function takeFragmentLink() {
  const { hash, pathname, search } = window.location;
  if (!hash.startsWith(LINK_FRAGMENT_PREFIX)) {
    return null;
  }
  window.history.replaceState(window.history.state, '', pathname + search);
  return hash.slice(1);
}

/** A fragment such as #entente://contacts/ID stands in for a link opened from another app. */
export const links = {
  getInitialUrl: async () => takeFragmentLink(),
  subscribe(listener) {
    function handleFragmentChange() {
      const url = takeFragmentLink();
      if (url) {
        listener(url);
      }
    }
    window.addEventListener('hashchange', handleFragmentChange);
    return () => window.removeEventListener('hashchange', handleFragmentChange);
  },
};

/** Shows the URL that a phone would hand to another app, without leaving the preview. */
export async function openUrl(url) {
  const banner = createElement(
    'div',
    { class: 'stand-in-banner', role: 'status', 'aria-label': 'Opened in another app' },
    createElement('strong', {}, 'Opened in another app'),
    createElement('a', { href: url, target: '_blank', rel: 'noreferrer' }, url),
  );
  showBanner(banner, BANNER_DURATION_MS);
}

/** A file, link or text dropped on the page stands in for one shared from another app. */
export function createIncomingShares() {
  const shares = createBufferedEmitter();
  window.addEventListener('dragover', (event) => event.preventDefault());
  window.addEventListener('drop', (event) => {
    event.preventDefault();
    const [file] = event.dataTransfer.files;
    const text = event.dataTransfer.getData('text/plain');
    if (file) {
      shares.emit({ type: 'file', file: storeBlob(file, file.name) });
    } else if (text) {
      shares.emit({ type: 'text', text });
    }
  });
  return { subscribe: shares.subscribe };
}
