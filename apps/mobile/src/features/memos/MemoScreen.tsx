import type { LegendListRef } from '@legendapp/list/react-native';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useRefreshControl } from '../../api/use-refresh-control';
import type { DisplayedMemo } from '../../memos/displayed-memo';
import type { ScreenProps } from '../../navigation/params';
import { markMemosAsRead } from '../../outbox/user-state-actions';
import { useDependencies } from '../../runtime/hooks';
import { useAccount } from '../../runtime/runtime-context';
import { List, Panel, Screen, SectionHeader, Text, useBottomInset } from '../../ui';
import { CommentComposer } from '../comments/CommentComposer';
import { CommentRow } from '../comments/CommentRow';
import type { MemoContext } from './memo-context';
import { MemoContent } from './MemoContent';
import { MemoFacts } from './MemoFacts';
import { MemoHeader } from './MemoHeader';
import { MemoLoader } from './MemoLoader';
import { VersionList } from './VersionList';

export function MemoScreen({ route }: ScreenProps<'Memo'>): ReactNode {
  const { memoId, commentId } = route.params;
  return (
    <MemoLoader memoId={memoId}>{(context) => <MemoDetail context={context} linkedCommentId={commentId} />}</MemoLoader>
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
  useReadMark(memo);

  const scrollIndex = memo.comments.findIndex(({ id }) => id === (sentCommentId ?? linkedCommentId));
  useEffect(() => {
    if (isListLoaded && scrollIndex >= 0) void list.current?.scrollToIndex({ index: scrollIndex, viewPosition: 0.5 });
  }, [isListLoaded, scrollIndex]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={-useBottomInset()}
      style={styles.screen}
    >
      <MemoHeader context={context} />
      <Screen
        footer={context.project.status === 'active' && <CommentComposer context={context} onSent={setSentCommentId} />}
      >
        <List
          ref={list}
          data={memo.comments}
          keyExtractor={({ id }) => id}

          refreshControl={refreshControl}
          onLoad={() => setIsListLoaded(true)}
          ListHeaderComponent={
            <View>
              <MemoContent context={context} />
              <SectionHeader title={t('comments.title')} />
            </View>
          }
          ListEmptyComponent={
            <Panel>
              <Text variant="secondary">{t('comments.empty')}</Text>
            </Panel>
          }
          ListFooterComponent={
            <>
              <MemoFacts context={context} />
              <VersionList memo={memo} />
            </>
          }
          renderItem={({ item }) => (
            <CommentRow comment={item} context={context} isHighlighted={item.id === linkedCommentId} />
          )}
        />
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
