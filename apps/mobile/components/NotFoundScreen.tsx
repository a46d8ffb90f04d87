import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from './Button';
import { MessageState } from './MessageState';
import { Screen, ScrollContent } from './Screen';

export function NotFoundScreen({ title, detail }: { title: string; detail: string }): ReactNode {
  return (
    <Screen title="PlateTale">
      <ScrollContent>
        <MessageState icon="compass-outline" title={title} detail={detail}>
          <Button label="Go to Search" onPress={() => router.dismissTo('/')} />
        </MessageState>
      </ScrollContent>
    </Screen>
  );
}
