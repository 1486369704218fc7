import { fireEvent, render, screen } from '@testing-library/react-native';
import { useLayoutEffect, useState } from 'react';
import { TextInput } from 'react-native';

import { Overlay, OverlayHost } from '../overlay/OverlayHost';
import { useInputText } from './useInputText';

/** Like the native `TextInput`, renders on each keystroke and then writes `value` to its view. */
function Input({ value, onChange, onWrite }) {
  const input = useInputText(value, onChange);
  const [nativeText, setNativeText] = useState(value);
  useLayoutEffect(() => {
    if (nativeText !== input.value) onWrite(input.value);
  });
  function changeText(text: string) {
    setNativeText(text);
    input.onChangeText(text);
  }
  return <TextInput aria-label="Name" value={input.value} onChangeText={changeText} />;
}

function InputOverlay({ transform, onWrite }) {
  const [value, setValue] = useState('');
  return (
    <Overlay>
      <Input value={value} onChange={(text) => setValue(transform(text))} onWrite={onWrite} />
    </Overlay>
  );
}

function typeInOverlay(text: string, transform = (typedText: string) => typedText) {
  const onWrite = jest.fn();
  render(<InputOverlay transform={transform} onWrite={onWrite} />, { wrapper: OverlayHost });
  fireEvent.changeText(screen.getByLabelText('Name'), text);
  return onWrite;
}

test('typing in an overlay never writes the previous text to the native view', () => {
  const onWrite = typeInOverlay('やま');

  expect(onWrite).not.toHaveBeenCalled();
});

test('the owner of the value can replace the typed text', () => {
  typeInOverlay('1f', (text) => text.toUpperCase());

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('1F');
});
