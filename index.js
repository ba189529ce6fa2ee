import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/app/App';
import { createNativePlatform } from './src/platform/native';

const platform = createNativePlatform();

function Root() {
  return createElement(App, { platform });
}

AppRegistry.registerComponent(appName, () => Root);
