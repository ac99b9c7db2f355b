import { getKindForMimeType, hasLevel } from '@project-documentation/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Inline, type IconName } from '../../ui';
import { FormActions } from '../forms/FormActions';
import type { MemoContext } from './memo-context';

/** Annotate, fill and sign. A signed version accepts only further signatures. */
export function DocumentActions({ context: { memo, writeLevel } }: { context: MemoContext }): ReactNode {
  const { t } = useTranslation(['memos', 'forms']);
  const navigation = useNavigation();
  const memoId = memo.id;
  const version = memo.versions.at(-1);
  const isSigned = version?.signed ?? false;
  if (!hasLevel(writeLevel, 'edit')) return null;

  if (memo.formTemplateVersionId) return <FormActions memo={memo} />;
  const fileKind = version && getKindForMimeType(version.mimeType);
  if (fileKind !== 'pdf' && fileKind !== 'photo') return null;

  const hasFields = memo.kind === 'form' || Boolean(version?.formFieldCount);
  const renderButton = (mode: 'annotate' | 'fill' | 'sign', icon: IconName, label: string): ReactNode => (
    <Button
      label={label}
      icon={icon}
      variant="secondary"
      fill
      onPress={() => navigation.navigate('DocumentEditor', { memoId, mode })}
    />
  );
  return (
    <Inline wrap>
      {!isSigned &&
        renderButton('annotate', 'pen-line', t(fileKind === 'pdf' ? 'actions.annotatePdf' : 'actions.annotatePhoto'))}
      {!isSigned && hasFields && renderButton('fill', 'clipboard-list', t('forms:fill'))}
      {renderButton('sign', 'signature', t('forms:sign'))}
    </Inline>
  );
}
