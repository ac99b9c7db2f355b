import type { FormField } from '@project-documentation/domain';
import { createContext, useContext, useState, type ReactNode } from 'react';
import type { EditBase } from '../../outbox/changes';
import { createEdit } from '../../outbox/memo-actions';
import { useAccount } from '../../runtime/runtime-context';
import { useDialogs } from '../../ui';
import { FormSignaturePad } from './FormSignaturePad';

interface FormSigning {
  memoId: string;
  fields: FormField[];
  field: FormField;
  /** Fixed when the pad opens: a signature belongs to the answers that its signer saw. */
  base: EditBase;
}

type StartSigning = (signing: FormSigning) => void;

const FormSigningContext = createContext<StartSigning | null>(null);

/** Holds the signature pad of a saved form, so that it stays open when a sync changes or removes the memo. */
export function FormSigningProvider({ children }: { children: ReactNode }): ReactNode {
  const account = useAccount();
  const { runAction } = useDialogs();
  const [signing, setSigning] = useState<FormSigning | null>(null);
  return (
    <FormSigningContext value={setSigning}>
      {children}
      {signing && (
        <FormSignaturePad
          fields={signing.fields}
          field={signing.field}
          onSign={(signature) => runAction(() => createEdit(account, signing.memoId, signing.base, [signature]))}
          onClose={() => setSigning(null)}
        />
      )}
    </FormSigningContext>
  );
}

export function useStartFormSigning(): StartSigning {
  const startSigning = useContext(FormSigningContext);
  if (!startSigning) throw new Error('useStartFormSigning requires a FormSigningProvider');
  return startSigning;
}
