import { radii } from '@project-documentation/design-tokens';
import { getKindForMimeType } from '@project-documentation/domain';
import { formatFileSize } from '@project-documentation/translations';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../i18n/use-language';
import { useDependencies } from '../../runtime/hooks';
import {
  Badge,
  createStyles,
  Icon,
  Inline,
  joinDetails,
  Row,
  Stack,
  Text,
  type IconName,
  type RowProps,
  type Tone,
} from '../../ui';
import { KIND_ICONS } from '../memos/kind-icons';
import { listChangeNames } from './describe-changes';
import type { UploadItem } from './upload-items';

export interface UploadStatus {
  label: string;
  icon: IconName;
  tone: Tone;
  /** Replaces the file's size. */
  detail?: string;
}

interface UploadRowProps extends Pick<RowProps, 'accessory' | 'children' | 'onPress'> {
  item: UploadItem;
  status: UploadStatus;
}

export function UploadRow({ item, status: { detail, ...badge }, children, ...rowProps }: UploadRowProps): ReactNode {
  const language = useLanguage();
  const styles = useStyles();
  const { fileSystem } = useDependencies();
  const job = item.upload?.job;
  const image = (
    <View aria-hidden style={styles.image}>
      {job && getKindForMimeType(job.mimeType) === 'photo' ? (
        <Image source={fileSystem.getUri(job.localUri)} cachePolicy="memory" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name={KIND_ICONS[item.kind]} />
      )}
    </View>
  );
  return (
    <Row {...rowProps} title={item.title} subtitle={item.destination} leading={image}>
      <Stack gap="sm" style={styles.details}>
        <Inline wrap>
          <Badge {...badge} />
          <Text variant="caption">
            {detail ??
              (job ? formatFileSize(job.totalBytes, language) : joinDetails(listChangeNames(item.entries, language)))}
          </Text>
        </Inline>
        {children}
      </Stack>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  image: {
    width: 56,
    height: 56,
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceMuted,
  },
  details: { paddingTop: 6 },
}));
