import { Picker } from '@react-native-picker/picker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import '../../i18n';
import { PickerField } from './PickerField';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@react-native-picker/picker', () => ({ Picker: Object.assign(() => null, { Item: () => null }) }));

const CHOICES = [
  { value: '', label: 'Not set' },
  { value: 'CH', label: 'Switzerland' },
];

function show() {
  const onChange = jest.fn();
  render(<PickerField label="Country" choices={CHOICES} value="" onChange={onChange} />);
  return onChange;
}

const spinTo = (value: string) => fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', value, 1);

afterEach(() => jest.restoreAllMocks());

test.each([
  ['Done', [['CH']]],
  ['Close', []],
])('on iOS the wheel changes nothing until %s settles it', (button, calls) => {
  const onChange = show();
  fireEvent.press(screen.getByRole('button', { name: 'Country' }));
  spinTo('CH');
  expect(onChange).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole('button', { name: button }));
  expect(onChange.mock.calls).toEqual(calls);
  expect(screen.UNSAFE_queryByType(Picker)).toBeNull();
});

test('on Android a choice in the system dialog counts at once', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const onChange = show();
  expect(screen.UNSAFE_getByType(Picker).props.accessibilityLabel).toBe('Country');
  spinTo('CH');
  expect(onChange.mock.calls).toEqual([['CH']]);
});
