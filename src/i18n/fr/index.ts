import about from './about.json';
import account from './account.json';
import boards from './boards.json';
import cards from './cards.json';
import coach from './coach.json';
import common from './common.json';
import corrections from './corrections.json';
import day from './day.json';
import files from './files.json';
import history from './history.json';
import mountain from './mountain.json';
import onboarding from './onboarding.json';
import pocketTest from './pocketTest.json';
import record from './record.json';
import run from './run.json';
import settings from './settings.json';

export const fr = {
  account,
  boards,
  cards,
  coach,
  common,
  corrections,
  day,
  files,
  history,
  about,
  mountain,
  onboarding,
  pocketTest,
  record,
  run,
  settings,
};
