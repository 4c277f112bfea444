import './src/i18n';
// Before any screen: the system may start the app with none, only to deliver samples.
import './src/app/recordingStore';
import './src/app/backgroundFetch';
import { registerRootComponent } from 'expo';
import { App } from './App';
import { startSync } from './src/app/cloud';
import { startCoach } from './src/app/coach';
import { followLanguage } from './src/app/language';
import { startRescoring } from './src/app/rescoring';
import { startKeepingResorts } from './src/app/resorts';
import { openRun } from './src/navigation/openRun';

followLanguage();
void startSync();
void startRescoring();
startKeepingResorts();
startCoach(openRun);
registerRootComponent(App);
