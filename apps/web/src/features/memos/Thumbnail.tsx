import { routes, splitFileName, type MemoKind, type MemoSummary } from '@project-documentation/domain';
import {
  ClipboardPenIcon,
  FileIcon,
  FileTextIcon,
  ImageIcon,
  ListChecksIcon,
  MicIcon,
  StickyNoteIcon,
  VideoIcon,
  type LucideIcon,
} from 'lucide-react';
import { useMemo, type ReactNode } from 'react';
import { thumbHashToDataURL } from 'thumbhash';
import { buildFileUrl } from '../../api/session';

export const KIND_ICONS: Record<MemoKind, LucideIcon> = {
  photo: ImageIcon,
  video: VideoIcon,
  pdf: FileTextIcon,
  form: ClipboardPenIcon,
  note: StickyNoteIcon,
  checklist: ListChecksIcon,
  audio: MicIcon,
  file: FileIcon,
};

interface ThumbnailProps {
  memo: Pick<MemoSummary, 'kind' | 'currentVersion'>;
  width: number | string;
  height: number;
}

export function Thumbnail({ memo: { kind, currentVersion }, width, height }: ThumbnailProps): ReactNode {
  const thumbhash = currentVersion?.thumbhash;
  const backgroundImage = useMemo(
    () =>
      thumbhash
        ? `url(${thumbHashToDataURL(Uint8Array.from(atob(thumbhash), (character) => character.charCodeAt(0)))})`
        : undefined,
    [thumbhash],
  );
  const KindIcon = KIND_ICONS[kind];
  const extension = kind === 'file' && currentVersion && splitFileName(currentVersion.fileName).extension;
  return (
    <div
      className="thumbnail"
      data-document={kind === 'pdf' || kind === 'form'}
      style={{ width, height, backgroundImage }}
    >
      {currentVersion?.previewState === 'ready' ? (
        <img
          src={buildFileUrl(routes.getVersionThumbnail, currentVersion.id)}
          alt=""
          loading="lazy"
          draggable={false}
        />
      ) : (
        <>
          <KindIcon size={Math.min(height / 2, 36)} strokeWidth={1.5} />
          {extension && <span className="section-title">{extension}</span>}
        </>
      )}
    </div>
  );
}
