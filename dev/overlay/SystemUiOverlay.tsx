import { useSyncExternalStore } from 'react';

import { NotificationBanner } from './NotificationBanner';
import { PromptDialog } from './PromptDialog';
import type { SystemUiStore } from './systemUi';

export function SystemUiOverlay({ store }: { store: SystemUiStore }) {
  const { dialog, banner } = useSyncExternalStore(store.subscribe, store.getState);

  return (
    <>
      {dialog && <PromptDialog {...dialog} />}
      {banner && <NotificationBanner {...banner} />}
    </>
  );
}
