import type { FormField, OperationOfType } from '@project-documentation/domain';
import type { ReactNode } from 'react';
import { useCurrentUser, useDependencies } from '../../runtime/hooks';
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
  const { clock } = useDependencies();
  const isFirstSignature = fields.find(({ type }) => type === 'signature')?.id === field.id;
  return (
    <SignaturePad
      defaultName={isFirstSignature ? displayName : ''}
      onDone={({ signerName, pngBase64 }) => {
        onClose();
        onSign({
          type: 'formSignature',
          fieldId: field.id,
          signerName,
          pngBase64,
          signedAt: new Date(clock.getTime()).toISOString(),
        });
      }}
      onClose={onClose}
    />
  );
}
