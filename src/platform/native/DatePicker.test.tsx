import { render } from '@testing-library/react-native';
import NativeDatePicker, { type DatePickerProps as NativeProps } from 'react-native-date-picker';

import { DatePicker } from './DatePicker';

jest.mock('react-native-date-picker', () => jest.fn(() => null));

const onConfirm = jest.fn();

function renderPicker(isOpen: boolean): NativeProps | undefined {
  jest.clearAllMocks();
  render(
    <DatePicker
      isOpen={isOpen}
      title="Survey start"
      value="2026-03-01"
      locale="ja"
      confirmLabel="Done"
      cancelLabel="Cancel"
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />,
  );
  return (NativeDatePicker as unknown as jest.Mock).mock.lastCall?.[0];
}

test('a closed picker mounts no native component', () => {
  expect(renderPicker(false)).toBeUndefined();
});

test('the picker starts on the local day of the value', () => {
  expect(renderPicker(true)?.date).toEqual(new Date(2026, 2, 1, 12));
});

test('a confirmed date is its local day', () => {
  renderPicker(true)?.onConfirm?.(new Date(2026, 11, 31, 23, 30));

  expect(onConfirm).toHaveBeenCalledWith('2026-12-31');
});
