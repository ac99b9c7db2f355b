import type { LegendListRef } from '@legendapp/list/react-native';
import { hasLevel } from '@project-documentation/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useRefreshControl } from '../../api/use-refresh-control';
import type { DisplayedMemo } from '../../memos/displayed-memo';
import type { ScreenProps } from '../../navigation/params';
import { markMemosAsRead } from '../../outbox/user-state-actions';
import { useDependencies } from '../../runtime/hooks';
import { useAccount } from '../../runtime/runtime-context';
import { Icon, List, Panel, Row, Screen, Section, SectionHeader, Text, useBottomInset } from '../../ui';
import { ChecklistRow } from '../checklists/ChecklistRow';
import { NewItemSheet } from '../checklists/NewItemSheet';
import { CommentComposer } from '../comments/CommentComposer';
import { CommentRow } from '../comments/CommentRow';
import { FormSigningProvider } from '../forms/FormSigningProvider';
import { buildMemoItems, type MemoItem } from './build-memo-items';
import type { MemoContext } from './memo-context';
import { MemoContent } from './MemoContent';
import { MemoFacts } from './MemoFacts';
import { MemoHeader } from './MemoHeader';
import { MemoLoader } from './MemoLoader';
import { VersionList } from './VersionList';

export function MemoScreen({ route }: ScreenProps<'Memo'>): ReactNode {
  const { memoId, commentId } = route.params;
  return (
    <FormSigningProvider>
      <MemoLoader memoId={memoId}>
        {(context) => <MemoDetail context={context} linkedCommentId={commentId} />}
      </MemoLoader>
    </FormSigningProvider>
  );
}

/** Marks the memo as read whenever the user can see a new state of it. */
function useReadMark(memo: DisplayedMemo): void {
  const account = useAccount();
  const { appLifecycle, reportError } = useDependencies();
  const isInForeground = useSyncExternalStore(appLifecycle.subscribeToForeground, appLifecycle.isInForeground);
  const isVisible = useIsFocused() && isInForeground;
  useEffect(() => {
    if (isVisible) markMemosAsRead(account, [memo.id]).catch(reportError);
  }, [account, memo, isVisible, reportError]);
}

function MemoDetail({ context, linkedCommentId }: { context: MemoContext; linkedCommentId?: string }): ReactNode {
  const { t } = useTranslation('memos');
  const { memo } = context;
  const refreshControl = useRefreshControl();
  const list = useRef<LegendListRef>(null);
  const [isListLoaded, setIsListLoaded] = useState(false);
  const [sentCommentId, setSentCommentId] = useState<string>();
  const [isAddingItem, setIsAddingItem] = useState(false);
  useReadMark(memo);

  const canComment = context.project.status === 'active';
  const canEdit = hasLevel(context.writeLevel, 'edit');
  const items = buildMemoItems(memo, canEdit);
  const scrollIndex = items.findIndex(({ key }) => key === (sentCommentId ?? linkedCommentId));
  const scrollKey = items[scrollIndex]?.key;
  const scrollToComment = useEffectEvent(() => list.current?.scrollToIndex({ index: scrollIndex, viewPosition: 0.5 }));
  useEffect(() => {
    if (isListLoaded && scrollKey) void scrollToComment();
  }, [isListLoaded, scrollKey]);

  function renderItem({ item }: { item: MemoItem }): ReactNode {
    switch (item.type) {
      case 'checklistHeading': {
        const doneCount = memo.checklistItems.filter(({ done }) => done).length;
        return (
          <SectionHeader title={t('checklist.progress', { done: doneCount, total: memo.checklistItems.length })} />
        );
      }
      case 'checklistItem':
        return <ChecklistRow item={item.checklistItem} canEdit={canEdit} />;
      case 'newChecklistItem':
        return (
          <Row
            leading={<Icon name="plus" size={26} color="primary" />}
            color="primary"
            title={t('checklist.addItem')}
            onPress={() => setIsAddingItem(true)}
          />
        );
      case 'commentHeading':
        return (
          <Section title={t('comments.title')}>
            {memo.comments.length === 0 && (
              <Panel>
                <Text variant="secondary">{t(canComment ? 'comments.empty' : 'comments.none')}</Text>
              </Panel>
            )}
          </Section>
        );
      case 'comment':
        return <CommentRow comment={item.comment} context={context} isHighlighted={item.key === linkedCommentId} />;
    }
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={-useBottomInset()}
      style={styles.screen}
    >
      <MemoHeader context={context} />
      <Screen footer={canComment && <CommentComposer context={context} onSent={setSentCommentId} />}>
        <List
          ref={list}
          data={items}
          keyExtractor={({ key }) => key}
          getItemType={({ type }) => type}
          refreshControl={refreshControl}
          onLoad={() => setIsListLoaded(true)}
          ListHeaderComponent={<MemoContent context={context} />}
          ListFooterComponent={
            <>
              <MemoFacts context={context} />
              <VersionList memo={memo} />
            </>
          }
          renderItem={renderItem}
        />
        {isAddingItem && <NewItemSheet memo={memo} onClose={() => setIsAddingItem(false)} />}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
