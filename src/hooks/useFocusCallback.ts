import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/**
 * Calls `callback` each time the screen gains the focus. Unlike `useIsFocused`, it does not render
 * the screen again, which would delay the transition.
 */
export function useFocusCallback(callback: () => void): void {
  const navigation = useNavigation();
  const handleFocus = useEffectEvent(callback);
  useEffect(() => navigation.addListener('focus', () => handleFocus()), [navigation]);
}
