import { Alert, Button, Stack } from '@mantine/core';
import { adminText, commonText } from '../../i18n/texts';
import { closeDialog, openDialog } from '../../ui/dialogs';
import { CopyField } from '../../ui/inputs';

/** Replaces the open dialog with a secret that the server returns only once. */
export function showSecret(label: string, secret: string): void {
  closeDialog();
  openDialog(
    label,
    <Stack>
      <Alert color="warning">{adminText.shownOnce}</Alert>
      <CopyField label={label} value={secret} />
      <Button variant="filled" ml="auto" onClick={closeDialog}>
        {commonText.done}
      </Button>
    </Stack>,
    'lg',
  );
}
