import { getKindForMimeType, type MemoVersion } from '@project-documentation/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Icon, Row, useDialogs } from '../../ui';
import { useFileActions } from '../files/use-file-actions';
import { VersionAudio } from '../files/VersionAudio';
import { VersionVideo } from '../files/VersionVideo';

/** Plays a video or an audio file. Any other file is offered to other apps. */
export function VersionPlayer({
  version,
  videoStyle,
}: {
  version: MemoVersion;
  videoStyle: StyleProp<ViewStyle>;
}): ReactNode {
  const { t } = useTranslation('memos');
  const { openInOtherApp } = useFileActions();
  const { runAction } = useDialogs();
  const fileKind = getKindForMimeType(version.mimeType);
  if (fileKind === 'video') return <VersionVideo version={version} style={videoStyle} />;
  if (fileKind === 'audio') return <VersionAudio version={version} />;
  return (
    <Row
      icon="file"
      title={version.fileName}
      subtitle={t('actions.openInOtherApp')}
      trailing={<Icon name="external-link" color="primary" />}
      onPress={() => runAction(() => openInOtherApp(version))}
    />
  );
}
