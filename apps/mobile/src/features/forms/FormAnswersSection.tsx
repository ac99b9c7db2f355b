import { radii } from '@project-documentation/design-tokens';
import { getAnswerValues, isEmptyAnswer, listVisibleFields, type FormField } from '@project-documentation/domain';
import { formatDateTime } from '@project-documentation/translations';
import { describeAnswer } from '@project-documentation/translations/describe-answer';
import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../i18n/use-language';
import type { DisplayedMemo } from '../../memos/displayed-memo';
import { useOpenMemo } from '../../navigation/actions';
import { joinDetails, Panel, Section, Stack, Text } from '../../ui';
import { useDigitalForm, type FormState } from './form-state';
import { PhotoGrid } from './PhotoGrid';

/** The answers as text, which needs no connection and no rendered PDF. */
export function FormAnswersSection({ memo }: { memo: DisplayedMemo }): ReactNode {
  const { t } = useTranslation(['forms', 'common']);
  const language = useLanguage();
  const navigation = useNavigation();
  const openMemo = useOpenMemo();
  const form = useDigitalForm(memo);
  if (!form) return null;
  const { answers, signatures } = form;
  const findSignature = (field: FormField): FormState['signatures'][number] | undefined =>
    signatures.findLast(({ fieldId }) => fieldId === field.id);
  const answeredFields = listVisibleFields(form.fields, answers).filter(
    (field) => !isEmptyAnswer(answers[field.id]) || findSignature(field),
  );

  function renderAnswer(field: FormField): ReactNode {
    if (field.type === 'photo')
      return <PhotoGrid memoIds={getAnswerValues(answers[field.id])} onPress={({ id }) => openMemo(id)} />;
    const signature = findSignature(field);
    if (!signature) return <Text selectable>{describeAnswer(field, answers[field.id], language)}</Text>;
    return (
      <>
        <Image
          source={{ uri: `data:image/png;base64,${signature.pngBase64}` }}
          contentFit="contain"
          cachePolicy="none"
          style={styles.signature}
        />
        <Text>
          {joinDetails([signature.signerName, signature.signedAt && formatDateTime(signature.signedAt, language)])}
        </Text>
      </>
    );
  }

  const isRendered = memo.currentVersionId !== null && !memo.pendingIds.includes(memo.currentVersionId);
  const openPdf = (): void => navigation.navigate('DocumentEditor', { memoId: memo.id, mode: 'view' });
  return (
    <Section title={t('common:kinds.form')} action={isRendered ? { label: t('viewPdf'), onPress: openPdf } : undefined}>
      <Panel>
        {answeredFields.length === 0 && <Text variant="secondary">{t('noAnswers')}</Text>}
        {answeredFields.map((field) => (
          <Stack key={field.id} gap="xs">
            <Text variant="caption">{field.label}</Text>
            {renderAnswer(field)}
          </Stack>
        ))}
      </Panel>
    </Section>
  );
}

// The ink is dark in both themes.
const styles = StyleSheet.create({
  signature: { width: 200, height: 80, borderRadius: radii.sm, backgroundColor: 'white' },
});
