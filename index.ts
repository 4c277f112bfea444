import './src/i18n';
import './src/services/sync/backgroundFetch';
import { registerRootComponent } from 'expo';
import { App } from './App';
import { startSync } from './src/services/sync/appCloud';

void startSync();
registerRootComponent(App);
