import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import '../../i18n';
import { PickerField } from './PickerField';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Jest resolves files as for iOS, so Android's half of the library is named here.
jest.mock('@react-native-picker/picker/dist/commonjs/PickerAndroid', () =>
  jest.requireActual('@react-native-picker/picker/dist/commonjs/PickerAndroid.android'),
);

const CHOICES = [
  { value: '', label: 'Not set' },
  { value: 'CH', label: 'Switzerland' },
];

function show() {
  const onChange = jest.fn();
  render(<PickerField label="Country" choices={CHOICES} value="" onChange={onChange} />);
  return onChange;
}

/** The library's native view, which is as far as its JavaScript goes. */
const nativePicker = () =>
  screen.UNSAFE_getByType(Picker).find((node) => typeof node.type === 'string' && node.props.items);

afterEach(() => jest.restoreAllMocks());

test.each([
  ['Done', [['CH']]],
  ['Close', []],
])('on iOS the wheel changes nothing until %s settles it', (button, calls) => {
  const onChange = show();
  fireEvent.press(screen.getByRole('button', { name: 'Country' }));
  act(() => nativePicker().props.onChange({ nativeEvent: { newValue: 'CH', newIndex: 1 } }));
  expect(onChange).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole('button', { name: button }));
  expect(onChange.mock.calls).toEqual(calls);
  expect(screen.UNSAFE_queryByType(Picker)).toBeNull();
});

test('on Android a choice in the system dialog counts at once', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const onChange = show();
  expect(nativePicker().props).toMatchObject({
    accessibilityLabel: 'Country',
    selected: 0,
    items: [{}, { label: 'Switzerland' }],
  });
  act(() => nativePicker().props.onSelect({ nativeEvent: { position: 1 } }));
  expect(onChange.mock.calls).toEqual([['CH']]);
});
