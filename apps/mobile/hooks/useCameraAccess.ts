import { useCameraPermissions } from 'expo-camera';

import { useForegroundEffect } from './useDeviceState';
import { useToast } from './useToast';

/** Asks for the camera once, and reads the permission again when the user returns from Settings. */
export function useCameraAccess(): 'pending' | 'granted' | 'denied' {
  const [permission, , readPermission] = useCameraPermissions({ request: true });
  const { showError } = useToast();
  useForegroundEffect(() => void readPermission().catch(showError));

  if (!permission) return 'pending';
  return permission.granted ? 'granted' : 'denied';
}
