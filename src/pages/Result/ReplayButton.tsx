import { useState } from 'react';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useAppDispatch } from '@/hooks/useAppStore';
import { replaySet } from '@/store/nightlySets/thunks';

export function ReplayButton({ dateKey }: { dateKey: string }) {
  const dispatch = useAppDispatch();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Button variant="text" label="Replay tonight" onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && (
        <ConfirmDialog
          title="Replay tonight?"
          message="This clears your picks so you can choose again from the same four. It works once a night."
          confirmLabel="Replay"
          onConfirm={() => dispatch(replaySet(dateKey))}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
