import {
  redoDraftOperation,
  undoDraftOperation,
  type EditorCommand,
  type EditorTool,
} from '@project-documentation/document-editor';
import { isSignatureOperation } from '@project-documentation/domain';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { DocumentMode } from '../../navigation/params';
import { Button, IconButton, Inline, MAX_CONTENT_WIDTH, Stack, Text, useConfirmDiscard, useDialogs } from '../../ui';
import { ColorPicker, ToolPicker, type MarkColorName } from './AnnotationToolbar';
import type { DocumentDraft } from './use-document-draft';

interface ViewingFooterProps {
  modes: DocumentMode[];
  showsPinHint: boolean;
  onModeChange: (mode: DocumentMode) => void;
  onSign: () => void;
}

export function ViewingFooter({ modes, showsPinHint, onModeChange, onSign }: ViewingFooterProps): ReactNode {
  const { t } = useTranslation(['documents', 'plans']);
  return (
    <>
      {showsPinHint && (
        <Text variant="caption" align="center">
          {t('plans:pinHint')}
        </Text>
      )}
      <Inline wrap>
        {modes.includes('annotate') && (
          <Button fill variant="secondary" label={t('annotate')} onPress={() => onModeChange('annotate')} />
        )}
        {modes.includes('fill') && (
          <Button fill variant="secondary" label={t('fillForm')} onPress={() => onModeChange('fill')} />
        )}
        <Button fill variant="secondary" label={t('sign')} onPress={onSign} />
      </Inline>
    </>
  );
}

interface DraftProps {
  documentDraft: DocumentDraft;
  onFinish: () => void;
}

interface EditingFooterProps extends DraftProps {
  mode: DocumentMode;
  markTool: EditorTool;
  colorName: MarkColorName;
  sendCommand: (command: EditorCommand) => void;
  onToolChange: (tool: EditorTool) => void;
  onColorChange: (name: MarkColorName) => void;
  onSign: () => void;
}

export function EditingFooter(props: EditingFooterProps): ReactNode {
  const { mode, documentDraft, sendCommand } = props;
  const { operations, undoneOperations } = documentDraft.draft;
  const { t } = useTranslation(['documents', 'plans']);
  const isWide = useWindowDimensions().width >= MAX_CONTENT_WIDTH;
  const saveButton = <SaveButton documentDraft={documentDraft} onFinish={props.onFinish} />;

  if (mode === 'annotate') {
    return (
      <Stack gap="sm" style={isWide && styles.singleRow}>
        <ToolPicker value={props.markTool} onChange={props.onToolChange} />
        <ColorPicker value={props.colorName} onChange={props.onColorChange}>
          <IconButton
            icon="undo-2"
            label={t('undo')}
            isDisabled={operations.length === 0}
            onPress={() => documentDraft.update(undoDraftOperation)}
          />
          <IconButton
            icon="redo-2"
            label={t('redo')}
            isDisabled={undoneOperations.length === 0}
            onPress={() => documentDraft.update(redoDraftOperation)}
          />
          {saveButton}
        </ColorPicker>
      </Stack>
    );
  }
  if (mode === 'fill') {
    return (
      <Inline>
        <IconButton
          icon="chevron-up"
          label={t('previousField')}
          onPress={() => sendCommand({ type: 'focus-field', direction: 'previous' })}
        />
        <IconButton
          icon="chevron-down"
          label={t('nextField')}
          onPress={() => sendCommand({ type: 'focus-field', direction: 'next' })}
        />
        <IconButton icon="signature" label={t('sign')} onPress={props.onSign} />
        {saveButton}
      </Inline>
    );
  }
  if (!operations.some(isSignatureOperation))
    return <Button icon="signature" label={t('sign')} onPress={props.onSign} />;
  return (
    <>
      <Text variant="caption" align="center">
        {t('placeSignature')}
      </Text>
      <Inline wrap>
        <Button fill variant="secondary" label={t('plans:nextSigner')} onPress={props.onSign} />
        {saveButton}
      </Inline>
    </>
  );
}

/** Leaving the screen with unsaved work offers to save it, because only saved work reaches the server. */
function SaveButton({ documentDraft, onFinish }: DraftProps): ReactNode {
  const { t } = useTranslation(['common', 'plans']);
  const navigation = useNavigation();
  const { showError, showMenu, showSuccess } = useDialogs();
  const hasChanges = documentDraft.draft.operations.length > 0;
  const saving = useMutation({
    async mutationFn() {
      await documentDraft.save();
      if (hasChanges) showSuccess(t('plans:savedAsVersion'));
      onFinish();
    },
    onError: showError,
  });

  usePreventRemove(hasChanges, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    showMenu({
      title: t('plans:unsavedTitle'),
      items: [
        { label: t('save'), icon: 'check', onPress: () => documentDraft.save().then(leaveScreen) },
        { label: t('plans:keepDraft'), icon: 'pencil', onPress: leaveScreen },
        {
          label: t('discard'),
          icon: 'trash-2',
          isDestructive: true,
          onPress: () => documentDraft.discard().then(leaveScreen),
        },
      ],
    });
  });

  return <Button fill label={t(hasChanges ? 'save' : 'done')} isLoading={saving.isPending} onPress={saving.mutate} />;
}

export function DiscardButton({ documentDraft, onFinish }: DraftProps): ReactNode {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const discardDraft = (): Promise<void> => documentDraft.discard().then(onFinish);
  return <IconButton icon="trash-2" label={t('discard')} onPress={() => confirmDiscard(discardDraft)} />;
}

const styles = StyleSheet.create({ singleRow: { flexDirection: 'row' } });
