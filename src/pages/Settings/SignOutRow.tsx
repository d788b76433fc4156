import { useState } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ListRow } from '@/components/ListRow';
import { useAppDispatch, useAppStore } from '@/hooks/useAppStore';
import { useAsyncTask } from '@/hooks/useAsyncTask';
import { signOutAccount } from '@/store/session/thunks';
import { selectHasUnsyncedChanges } from '@/store/sync/selectors';

export function SignOutRow() {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const { runTask, isPending } = useAsyncTask();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const confirmSignOut = () => runTask(() => dispatch(signOutAccount()));

  function requestSignOut(): void {
    if (selectHasUnsyncedChanges(store.getState())) {
      setIsDialogOpen(true);
    } else {
      confirmSignOut();
    }
  }

  return (
    <>
      <ListRow
        icon="logout"
        label="Sign out"
        accessory={isPending && <ActivityIndicator size={18} />}
        onPress={requestSignOut}
      />
      {isDialogOpen && (
        <ConfirmDialog
          title="Some changes haven't synced"
          message="They stay on this phone, and reach your account the next time you sign in here."
          confirmLabel="Sign out anyway"
          isPending={isPending}
          onConfirm={confirmSignOut}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
