import { isSignatureOperation } from '@project-documentation/domain';
import { formatDateTime, formatMessage } from '@project-documentation/translations';
import { uploadTranslations } from '@project-documentation/translations/phone-uploads';
import { getAccountDirectory, type AccountContext } from '../runtime/account-context';
import { createFileMemo } from '../uploads/upload-actions';
import type { OutboxEntry } from './outbox-queries';

/**
 * Saves each signature of the entries as a photo memo, for a document that is no longer available. A signature is never
 * put on other content than its signer saw. Returns the number of new memos.
 */
export async function saveSignatureImages(
  context: AccountContext,
  entries: OutboxEntry[],
  folderId: string,
): Promise<number> {
  const { createId, fileSystem } = context.dependencies;
  const language = context.settings.getLanguage();
  const texts = uploadTranslations[language];
  const signatures = entries.flatMap(({ change, subject, createdAt }) =>
    change.type === 'createEdit'
      ? change.operations.filter(isSignatureOperation).map((signature) => ({ ...signature, subject, createdAt }))
      : [],
  );

  for (const { signerName, pngBase64, subject, createdAt } of signatures) {
    const path = `${getAccountDirectory(context.userId, 'uploads')}/${createId()}.png`;
    await fileSystem.writeBase64(path, pngBase64);
    const source = { uri: fileSystem.getUri(path), fileName: 'signature.png', mimeType: 'image/png' };
    const origin = { title: subject?.title ?? '', time: formatDateTime(createdAt, language) };
    await createFileMemo(context, source, {
      folderId,
      title: formatMessage(texts.changes.signature, { name: signerName }),
      description: formatMessage(texts.signatureOrigin, origin),
    });
    await fileSystem.deletePath(path);
  }
  return signatures.length;
}
