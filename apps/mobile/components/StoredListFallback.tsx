import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { getUserMessage } from '../lib/errors';
import { Button } from './Button';
import { MessageState, type Message } from './MessageState';
import { ListSkeleton } from './Skeleton';

/** What a stored list shows when it has no rows: loading, unreadable or empty. */
export function StoredListFallback({
  query,
  emptyMessage,
}: {
  query: UseQueryResult;
  emptyMessage: Message;
}): ReactNode {
  if (query.isPending) return <ListSkeleton />;
  if (query.isError) {
    return (
      <MessageState
        icon="alert-circle-outline"
        title="Could not read your saved data"
        detail={getUserMessage(query.error)}
      >
        <Button label="Retry" onPress={() => query.refetch()} />
      </MessageState>
    );
  }
  return (
    <MessageState {...emptyMessage}>
      <Button label="Look up a vehicle" variant="secondary" onPress={() => router.navigate('/')} />
    </MessageState>
  );
}
