import { createRoot } from 'react-dom/client';
import { TextInput } from 'react-native';
import { App } from '../../src/app/App';
import { loadFonts } from './loadFonts';
import { createBrowserPlatform } from './platform';

// BottomSheetTextInput calls currentlyFocusedInput on blur; react-native-web has only its old name.
TextInput.State.currentlyFocusedInput ??= TextInput.State.currentlyFocusedField;

export async function startApp() {
  const serverUrl = `http://${window.location.hostname}:${import.meta.env.VITE_SERVER_PORT}`;
  const [platform] = await Promise.all([createBrowserPlatform({ serverUrl }), loadFonts()]);
  // An error that the app's boundary catches is reported too, so that it fails an end-to-end test.
  const root = createRoot(document.getElementById('root'), {
    onCaughtError: (error) => window.reportError(error),
  });
  root.render(<App platform={platform} />);
}
