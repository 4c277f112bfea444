import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { TopRidersScreen } from '../../src/screens/boards/TopRidersScreen';
import { cloud } from '../../src/app/cloud';
import { refreshAccount } from '../../src/stores/account';
import { ScreenAlone } from '../support/ScreenAlone';

configure({ asyncUtilTimeout: 30_000 });

jest.mock('../../src/services/tokenStore', () => jest.requireActual('../../src/services/tokenStore.web'));
jest.mock('../../src/services/ridersApi', () => {
  const server = jest.requireActual('../../src/services/ridersApiMemory').createMemoryRidersApi();
  return { server, ridersApiFor: server.apiFor };
});

const { server } = jest.requireMock('../../src/services/ridersApi');

test('a board that failed comes back on Retry, with the own rank pinned in the rider’s units', async () => {
  const profile = { displayName: 'Ada', birthYear: null, country: null, units: 'imperial', publicOnBoards: true };
  await cloud.signUp({ email: 'ada@example.com', password: 'powder day', profile });
  await refreshAccount();
  server.script.board.own = { rank: 1204, profileId: 'ada', displayName: 'Ada', value: 304.8, resort: null };
  server.script.fail = () => 'internal';
  render(<ScreenAlone screen={TopRidersScreen} />);
  fireEvent.press(screen.getByRole('tab', { name: 'Vertical' }));
  const retry = await screen.findByRole('button', { name: 'Retry' });
  expect(screen.queryByTestId('own-row')).toBeNull();

  server.script.fail = undefined;
  fireEvent.press(retry);
  const own = await screen.findByTestId('own-row');
  expect(own).toHaveAccessibleName('Rank 1,204, Ada, 1,000 ft, You · Unknown area');
});
