import './src/i18n';
// Before any screen: the system may start the app with none, only to deliver samples.
import './src/stores/recording';
import './src/services/sync/backgroundFetch';
import { registerRootComponent } from 'expo';
import { App } from './App';
import { startSync } from './src/services/sync/appCloud';

void startSync();
registerRootComponent(App);
