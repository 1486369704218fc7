import { useLayoutEffect, useState } from 'react';

/**
 * Returns the `value` and `onChangeText` props of a `TextInput`. Inside an `Overlay`, a new `value`
 * arrives one commit after the keystroke. A `TextInput` that rendered the previous text in between
 * would write it to the native view, which ends an IME composition and moves the caret.
 */
export function useInputText(
  value: string,
  onChange: (value: string) => void,
): { value: string; onChangeText(text: string): void } {
  const [typedText, setTypedText] = useState<string | null>(null);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- joins the commit that delivers `value`
  useLayoutEffect(() => setTypedText(null), [typedText]);
  return {
    value: typedText ?? value,
    onChangeText(text) {
      setTypedText(text);
      onChange(text);
    },
  };
}
