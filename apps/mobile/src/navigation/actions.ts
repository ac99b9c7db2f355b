import type { Target } from '@project-documentation/domain';
import { CommonActions, StackActions, useNavigation, type NavigationAction } from '@react-navigation/native';
import { useCallback } from 'react';

export const toProjectTarget = (targetId: string): Target => ({ targetType: 'project', targetId });
export const toFolderTarget = (targetId: string): Target => ({ targetType: 'folder', targetId });

/** Shows a project or folder in the Projects tab, from anywhere in the app. Going back leads to the project list. */
export function buildOpenTargetAction(target: Target): NavigationAction {
  const state = { routes: [{ name: 'ProjectList' }, { name: 'Folder', params: target }] };
  return CommonActions.navigate('Tabs', { screen: 'ProjectsTab', params: { state } }, { pop: true });
}

export function useOpenTarget(): (target: Target) => void {
  const navigation = useNavigation();
  return useCallback((target) => navigation.dispatch(buildOpenTargetAction(target)), [navigation]);
}

/** Opens a memo on top of the current screen, also when that screen shows another memo. */
export function useOpenMemo(): (memoId: string, commentId?: string) => void {
  const navigation = useNavigation();
  return useCallback(
    (memoId, commentId) => navigation.dispatch(StackActions.push('Memo', { memoId, commentId })),
    [navigation],
  );
}
