import { displayNameSchema } from '@ski/contract';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import '../../i18n';
import { SavedField } from './SavedField';

const mockAddListener = jest.fn((_event, _listener) => () => undefined);
jest.mock('@react-navigation/native', () => ({ useNavigation: () => ({ addListener: mockAddListener }) }));

const onSave = jest.fn();
const fieldWith = (savedText) => (
  <SavedField label="Name" hint="" savedText={savedText} schema={displayNameSchema} onSave={onSave} />
);
const input = () => screen.getByLabelText('Name');

beforeEach(() => onSave.mockClear());

test.each([
  ['screen', () => mockAddListener.mock.lastCall![1]()],
  ['app', () => jest.mocked(AppState.addEventListener).mock.lastCall![1]('background')],
])('leaving the %s saves a field that still has the focus', async (_place, leave) => {
  render(fieldWith('Ada'));
  fireEvent.changeText(input(), 'Bea ');
  await act(async () => leave());
  expect(onSave.mock.calls).toEqual([['Bea']]);
});

test('a name from another phone shows at once, but never replaces typed text', async () => {
  render(fieldWith('Ada'));
  screen.rerender(fieldWith('Bea'));
  expect(input()).toHaveDisplayValue('Bea');

  fireEvent.changeText(input(), 'Cleo');
  screen.rerender(fieldWith('Dee'));
  expect(input()).toHaveDisplayValue('Cleo');

  await act(async () => fireEvent(input(), 'blur'));
  screen.rerender(fieldWith('Cleo'));
  screen.rerender(fieldWith('Eve'));
  expect(input()).toHaveDisplayValue('Eve');
  expect(onSave.mock.calls).toEqual([['Cleo']]);
});
