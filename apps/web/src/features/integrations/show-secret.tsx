import { adminText } from '../../i18n/texts';
import { closeDialog, openDialog } from '../../ui/dialogs';
import { CopyField } from '../../ui/inputs';

/** Replaces the open dialog with a secret that the server returns only once. */
export function showSecret(label: string, secret: string): void {
  closeDialog();
  openDialog(label, <CopyField label={label} value={secret} description={adminText.shownOnce} />, 'lg');
}
