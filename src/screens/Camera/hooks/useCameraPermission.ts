import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Requests the permission, and reads it again when the user returns from the settings. */
export function useCameraPermission(): 'pending' | 'granted' | 'denied' {
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  if (!permission) return 'pending';
  return permission.granted ? 'granted' : 'denied';
}
