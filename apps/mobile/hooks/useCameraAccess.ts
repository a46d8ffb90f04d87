import { useCameraPermissions, type PermissionResponse } from 'expo-camera';
import { useEffect, useState } from 'react';

import { useForegroundEffect } from './useDeviceState';

type CameraAccess = 'pending' | 'granted' | 'denied' | 'unavailable';
type PermissionCall = () => Promise<PermissionResponse>;

async function resolveAccess(
  readPermission: PermissionCall,
  requestPermission?: PermissionCall,
): Promise<CameraAccess> {
  try {
    const current = await readPermission();
    const shouldPrompt = requestPermission && !current.granted && current.canAskAgain;
    const { granted } = shouldPrompt ? await requestPermission() : current;
    return granted ? 'granted' : 'denied';
  } catch {
    return 'unavailable';
  }
}

/** Asks for the camera once, and reads the permission again when the user returns from Settings. */
export function useCameraAccess(): CameraAccess {
  const [, requestPermission, readPermission] = useCameraPermissions({ get: false });
  const [access, setAccess] = useState<CameraAccess>('pending');
  useEffect(
    () => void resolveAccess(readPermission, requestPermission).then(setAccess),
    [readPermission, requestPermission],
  );
  useForegroundEffect(() => void resolveAccess(readPermission).then(setAccess));
  return access;
}
