import { CommonActions, StackActions, type NavigationAction } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { createLinkSource } from '../runtime/app-links';
import { useDependencies } from '../runtime/hooks';
import { buildOpenTargetAction } from './actions';
import { parseAppLink, type AppLink } from './parse-app-link';

function buildLinkAction(link: AppLink): NavigationAction {
  switch (link.type) {
    case 'invite':
      return StackActions.push('SignUp', { invite: link.invite });
    case 'target':
      return buildOpenTargetAction(link.target);
    case 'memo':
      return StackActions.push('Memo', { memoId: link.memoId, commentId: link.commentId });
    case 'camera':
      return CommonActions.navigate('Camera', { folderId: link.folderId });
    case 'uploads':
      return CommonActions.navigate('Tabs', { screen: 'UploadsTab' }, { pop: true });
    case 'incoming-share':
      return CommonActions.navigate('IncomingShare');
  }
}

/**
 * Opens deep links, push taps and shares. React Navigation's `linking` drops a link whose screen does not exist yet.
 * Here it waits until the user has signed in. `navigator` is null until a navigator is mounted.
 */
export function useAppLinks(navigator: 'auth' | 'root' | null, dispatch: (action: NavigationAction) => void): void {
  const dependencies = useDependencies();
  const pendingLink = useRef<AppLink | null>(null);

  const openPendingLink = useEffectEvent(() => {
    const link = pendingLink.current;
    if (!link || !navigator || (navigator === 'auth' && link.type !== 'invite')) return;
    pendingLink.current = null;
    if (navigator === 'auth' || link.type !== 'invite') dispatch(buildLinkAction(link));
  });

  useEffect(() => {
    const receiveUrl = (url: string | null): void => {
      pendingLink.current = parseAppLink(url ?? '') ?? pendingLink.current;
      openPendingLink();
    };
    const source = createLinkSource(dependencies);
    source.getInitialURL().then(receiveUrl, dependencies.reportError);
    return source.subscribe(receiveUrl);
  }, [dependencies]);

  useEffect(() => openPendingLink(), [navigator]);
}
