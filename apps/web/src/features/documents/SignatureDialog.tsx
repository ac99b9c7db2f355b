import { Box, Button, Input, TextInput } from '@mantine/core';
import { palettes } from '@project-documentation/design-tokens';
import { createBase64Schema, LIMITS, nameSchema, type OperationOfType } from '@project-documentation/domain';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import SignaturePad from 'signature_pad';
import { z } from 'zod';
import { extractBase64 } from '../../api/read-base64';
import { useCompany } from '../../api/use-company';
import { commonText, editorText, planText } from '../../i18n/texts';
import { closeDialog, openDialog } from '../../ui/dialogs';
import { SchemaForm } from '../../ui/SchemaForm';

const CANVAS_SIZE = { width: 584, height: 210 };
const PIXEL_RATIO = 2;

export type Signature = Required<Pick<OperationOfType<'signature'>, 'signerName' | 'pngBase64' | 'signedAt'>>;

const signatureSchema = z.object({ signerName: nameSchema, pngBase64: createBase64Schema(LIMITS.maxStampBytes) });

function SignatureInput({ error, onChange }: { error?: ReactNode; onChange: (pngBase64: string) => void }): ReactNode {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const padRef = useRef<SignaturePad>(null);
  const handleChange = useEffectEvent(onChange);

  useEffect(() => {
    if (!canvasRef.current) return;
    canvasRef.current.getContext('2d')?.setTransform(PIXEL_RATIO, 0, 0, PIXEL_RATIO, 0, 0);
    const pad = new SignaturePad(canvasRef.current, { penColor: palettes.light.primary, minWidth: 2, maxWidth: 4 });
    pad.addEventListener('endStroke', () => handleChange(extractBase64(pad.toDataURL())));
    padRef.current = pad;
    return () => pad.off();
  }, []);

  function clearSignature(): void {
    padRef.current?.clear();
    onChange('');
  }

  return (
    <Input.Wrapper
      label={editorText.signHere}
      labelElement="div"
      description={editorText.signatureNotice}
      error={error}
      pos="relative"
    >
      <canvas
        ref={canvasRef}
        role="img"
        aria-label={editorText.signHere}
        className="signature-canvas"
        width={CANVAS_SIZE.width * PIXEL_RATIO}
        height={CANVAS_SIZE.height * PIXEL_RATIO}
        style={CANVAS_SIZE}
      />
      <Button size="compact-xs" variant="subtle" pos="absolute" top={0} right={0} onClick={clearSignature}>
        {editorText.clearSignature}
      </Button>
    </Input.Wrapper>
  );
}

/** The name starts empty, because the signer is often a customer. */
function SignerNameInput({ onChange, ...inputProps }: { onChange: (name: string) => void }): ReactNode {
  const { displayName } = useCompany().currentUser;
  return (
    <Box pos="relative">
      <TextInput
        data-autofocus
        label={editorText.signerName}
        {...inputProps}
        onChange={(event) => onChange(event.target.value)}
      />
      <Button size="compact-xs" variant="subtle" pos="absolute" top={0} right={0} onClick={() => onChange(displayName)}>
        {planText.useOwnName}
      </Button>
    </Box>
  );
}

export function requestSignature(title: string, onSigned: (signature: Signature) => void): void {
  function submitSignature(fields: Omit<Signature, 'signedAt'>): Promise<void> {
    onSigned({ ...fields, signedAt: new Date().toISOString() });
    return Promise.resolve(closeDialog());
  }
  openDialog(
    title,
    <SchemaForm
      schema={signatureSchema}
      initialValues={{ signerName: '', pngBase64: '' }}
      submitLabel={commonText.done}
      onSubmit={submitSignature}
    >
      {(form) => (
        <>
          <SignerNameInput {...form.getInputProps('signerName')} />
          <SignatureInput {...form.getInputProps('pngBase64')} />
        </>
      )}
    </SchemaForm>,
    'lg',
  );
}
