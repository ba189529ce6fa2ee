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
  createRoot(document.getElementById('root')).render(<App platform={platform} />);
}
