import 'intl-pluralrules';
import 'react-native-url-polyfill/auto';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import bundledContent from './dist/bundledContent.json';
import config from './dist/config.json';
import { createPhoneDevice } from './src/native/createPhoneDevice';
import { Application } from './src/services/app/Application';

// Services start outside React, because background launches render nothing.
const application = new Application(
  createPhoneDevice({ config, bundledContent }),
);
application.openStorage();

function Root() {
  return <App application={application} />;
}

AppRegistry.registerComponent(appName, () => Root);
