import { useState } from 'react';

/**
 * Props for a text input. On a phone, a dialog gets its new value one render
 * late, and an input that was shown the old one would lose its cursor.
 */
export function useTypedText(
  value: string,
  onChange: (text: string) => void
): { value: string; onChangeText: (text: string) => void } {
  const [shown, setShown] = useState({ given: value, text: value });
  if (shown.given !== value) setShown({ given: value, text: value });
  return {
    value: shown.text,
    onChangeText(text) {
      setShown({ given: value, text });
      onChange(text);
    },
  };
}
