import { buildEditorPins, type DocumentPoint } from '@project-documentation/document-editor';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DocumentVersion } from '../../files/document-source';
import type { DisplayedMemo } from '../../memos/displayed-memo';
import { getEditBase } from '../../memos/edit-base';
import type { ScreenProps } from '../../navigation/params';
import { updateMemo } from '../../outbox/memo-actions';
import { useAccount } from '../../runtime/runtime-context';
import { Banner, Button, EmptyState, Header, IconButton, PendingState, Screen, useDialogs } from '../../ui';
import { findDisplayedFile, useDocumentMemo } from './document-queries';
import { DocumentCanvas } from './DocumentCanvas';
import { useDocumentView } from './use-document-view';

export function PinPickerScreen({ route: { params } }: ScreenProps<'PinPicker'>): ReactNode {
  const { t } = useTranslation(['plans', 'common']);
  const memo = useDocumentMemo(params.memoId).data;
  const planQuery = useDocumentMemo(params.planMemoId);
  const plan = planQuery.data;
  if (memo === undefined || plan === undefined) return <PendingState query={planQuery} />;
  if (!memo || !plan) return <EmptyState icon="lock" title={t('common:noAccess')} />;
  const file = findDisplayedFile(plan, getEditBase(plan));
  return file ? (
    <PinPicker {...{ memo, plan, file }} />
  ) : (
    <EmptyState icon="cloud-upload" title={plan.title} message={t('noFileYet')} />
  );
}

function PinPicker({
  memo,
  plan,
  file,
}: {
  memo: DisplayedMemo;
  plan: DisplayedMemo;
  file: DocumentVersion;
}): ReactNode {
  const { t } = useTranslation(['plans', 'common', 'documents']);
  const navigation = useNavigation();
  const account = useAccount();
  const { runAction } = useDialogs();
  const [pin, setPin] = useState(memo.pin?.planMemoId === plan.id ? memo.pin : null);
  const movePin = (point: DocumentPoint): void => setPin({ ...point, planMemoId: plan.id });

  const control = useDocumentView(
    file,
    {
      operations: useMemo(() => getEditBase(plan).operations, [plan]),
      pins: useMemo(() => buildEditorPins([{ ...memo, pin }]), [memo, pin]),
      selectedPinId: memo.id,
      tool: 'point',
    },
    (event) => event.type === 'point-picked' && movePin(event.point),
    pin,
  );

  async function savePin(): Promise<void> {
    await updateMemo(account, memo.id, { pin });
    navigation.goBack();
  }

  return (
    <Screen footer={<Button label={t('common:save')} isDisabled={!pin} onPress={() => runAction(savePin)} />}>
      <Header title={plan.title}>
        <IconButton
          icon="maximize"
          label={t('documents:fitPage')}
          onPress={() => control.sendCommand({ type: 'fit-page' })}
        />
      </Header>
      <Banner icon="map-pin" message={t('pickPoint')} />
      <DocumentCanvas control={control} />
    </Screen>
  );
}
