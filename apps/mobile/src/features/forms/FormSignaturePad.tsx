import type { FormField, OperationOfType } from '@project-documentation/domain';
import type { ReactNode } from 'react';
import { getCurrentTimestamp } from '../../runtime/account-context';
import { useCurrentUser } from '../../runtime/hooks';
import { useAccount } from '../../runtime/runtime-context';
import { SignaturePad } from '../documents/SignaturePad';

interface FormSignaturePadProps {
  fields: FormField[];
  field: FormField;
  onSign: (signature: OperationOfType<'formSignature'>) => void;
  onClose: () => void;
}

/** The form's first signature is prefilled with the user's name. Later ones belong to other people. */
export function FormSignaturePad({ fields, field, onSign, onClose }: FormSignaturePadProps): ReactNode {
  const { displayName } = useCurrentUser();
  const account = useAccount();
  const isFirstSignature = fields.find(({ type }) => type === 'signature')?.id === field.id;
  return (
    <SignaturePad
      defaultName={isFirstSignature ? displayName : ''}
      onDone={(signature) => {
        onClose();
        onSign({ type: 'formSignature', fieldId: field.id, ...signature, signedAt: getCurrentTimestamp(account) });
      }}
      onClose={onClose}
    />
  );
}
