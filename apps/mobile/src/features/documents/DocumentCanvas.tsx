import { radii, spacing } from '@project-documentation/design-tokens';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../runtime/hooks';
import { Button, createStyles, EmptyState, IconButton, Inline, Panel, PendingState, Text, TextField } from '../../ui';
import type { DocumentViewControl } from './use-document-view';

/** The document with its page buttons, or the reason why it is not shown yet. */
export function DocumentCanvas({ control }: { control: DocumentViewControl }): ReactNode {
  const { t } = useTranslation(['documents', 'plans', 'common']);
  const styles = useStyles();
  const { DocumentView } = useDependencies();
  const [password, setPassword] = useState('');
  const [submittedPassword, setSubmittedPassword] = useState<string>();
  const { openResult, pageIndex, sendCommand, sourceQuery } = control;

  function submitPassword(): void {
    setSubmittedPassword(password);
    control.submitPassword(password);
  }

  function renderPlaceholder(): ReactNode {
    if (openResult?.type !== 'open-failed') return <PendingState query={sourceQuery} />;
    if (openResult.reason === 'damaged')
      return <EmptyState icon="circle-alert" title={t('common:loadingFailed')} message={t('openFailed')} />;
    return (
      <Panel>
        <Text>{t('passwordPrompt')}</Text>
        <TextField
          autoFocus
          secureTextEntry
          autoCapitalize="none"
          label={t('plans:password')}
          error={submittedPassword === password ? t('wrongPassword') : undefined}
          value={password}
          onChangeText={setPassword}
          onSubmitEditing={submitPassword}
        />
        <Button label={t('common:open')} onPress={submitPassword} />
      </Panel>
    );
  }

  const pageCount = openResult?.type === 'opened' && sourceQuery.data ? openResult.pageCount : 0;
  const goToPage = (index: number): void => sendCommand({ type: 'go-to-page', pageIndex: index });
  return (
    <View style={styles.canvas}>
      <DocumentView {...control.viewProps} style={styles.canvas} />
      {pageCount === 0 && <View style={styles.placeholder}>{renderPlaceholder()}</View>}
      {pageCount > 1 && (
        <Inline gap="xs" style={styles.pager}>
          <IconButton
            icon="chevron-left"
            label={t('previousPage')}
            isDisabled={pageIndex === 0}
            onPress={() => goToPage(pageIndex - 1)}
          />
          <Text variant="caption" color="text" aria-label={t('pagePosition', { pageNumber: pageIndex + 1, pageCount })}>
            {`${pageIndex + 1} / ${pageCount}`}
          </Text>
          <IconButton
            icon="chevron-right"
            label={t('nextPage')}
            isDisabled={pageIndex === pageCount - 1}
            onPress={() => goToPage(pageIndex + 1)}
          />
        </Inline>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  canvas: { flex: 1, backgroundColor: colors.background },
  placeholder: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
  pager: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.borderStrong,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
}));
