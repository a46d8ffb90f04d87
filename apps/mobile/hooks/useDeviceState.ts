import { MS_PER_MINUTE, toUkDate, type IsoDate } from '@platetale/shared';
import { onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

/** Calls `listener` at the start of every minute and on each return to the foreground. */
function subscribeToClock(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick(): void {
    timer = setTimeout(
      () => {
        listener();
        scheduleTick();
      },
      MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE),
    );
  }
  scheduleTick();
  const unsubscribe = subscribeToForeground(listener);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

/** Returns today's UK date, and re-renders when it changes. */
export function useToday(): IsoDate {
  return useSyncExternalStore(subscribeToClock, () => toUkDate(Date.now()));
}

/** Returns the start of the current minute in epoch milliseconds. */
export function useCurrentMinute(): number {
  return useSyncExternalStore(subscribeToClock, () => Math.floor(Date.now() / MS_PER_MINUTE) * MS_PER_MINUTE);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** Calls `callback` each time the app returns to the foreground. */
export function useForegroundEffect(callback: () => void): void {
  const handleForeground = useEffectEvent(callback);
  useEffect(() => subscribeToForeground(() => handleForeground()), []);
}
