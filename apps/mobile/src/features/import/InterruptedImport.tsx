import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useDependencies, useSessionState } from '../../runtime/hooks';
import { useAccount } from '../../runtime/runtime-context';
import { useDialogs } from '../../ui';
import { takeInterruptedPick } from './pick-folder-media';
import { useImport } from './use-import';

/** Imports what the user picked while Android had ended the app. It renders nothing. */
export function InterruptedImport(): ReactNode {
  return useSessionState().account && <AccountImport />;
}

function AccountImport(): ReactNode {
  const { database } = useAccount();
  const { filePicker } = useDependencies();
  const { importSharedFiles } = useImport();
  const { runAction } = useDialogs();

  const finishImport = useEffectEvent(() =>
    runAction(async () => {
      const pick = await takeInterruptedPick(database, filePicker);
      if (pick) await importSharedFiles(pick.folderId, pick.files);
    }),
  );
  useEffect(() => finishImport(), []);
  return null;
}
