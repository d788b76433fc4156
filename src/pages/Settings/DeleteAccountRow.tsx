import { useState } from 'react';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useAsyncTask } from '@/hooks/useAsyncTask';
import { selectIsPro } from '@/store/entitlement/slice';
import { selectIsSignedIn } from '@/store/session/slice';
import { deleteAccount } from '@/store/session/thunks';

import { useSubscriptionManager } from './useSubscriptionManager';

const FAILURE_MESSAGE =
  "That didn't work, so nothing on this phone was deleted. Check your connection and try again.";

export function DeleteAccountRow() {
  const dispatch = useAppDispatch();
  const openSubscriptionManager = useSubscriptionManager();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const isPro = useAppSelector(selectIsPro);
  const { runTask, isPending, error, clearError } = useAsyncTask();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  useAnnouncement(error && FAILURE_MESSAGE);

  function closeDialog(): void {
    setIsDialogOpen(false);
    clearError();
  }

  return (
    <>
      <ListRow
        icon="trash-can-outline"
        color="accentText"
        label={isSignedIn ? 'Delete account' : 'Delete my data'}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ConfirmDialog
          title={isSignedIn ? 'Delete your account?' : 'Delete your data?'}
          message="Your saved films, past nights and searches are removed from this phone and our servers. This can't be undone."
          confirmLabel="Delete"
          isPending={isPending}
          onConfirm={() => runTask(() => dispatch(deleteAccount()))}
          onDismiss={closeDialog}
        >
          {isPro && (
            <>
              <Text>Billing for Pro continues until you cancel it in your store account.</Text>
              <Button
                variant="pill"
                label="Manage subscription"
                onPress={openSubscriptionManager}
              />
            </>
          )}
          {error && <Text color="accentText">{FAILURE_MESSAGE}</Text>}
        </ConfirmDialog>
      )}
    </>
  );
}
