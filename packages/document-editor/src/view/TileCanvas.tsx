import { useEffectEvent, useLayoutEffect, useRef, type ReactNode } from 'react';
import type { Size } from '../mark-geometry';
import type { RenderRegion } from './open-document';
import { createTileRenderer, type TileRenderer } from './tile-renderer';
import type { VisiblePage } from './viewport';

interface TileCanvasProps {
  pages: VisiblePage[];
  size: Size;
  renderRegion: RenderRegion;
  onRendered: () => void;
}

export function TileCanvas({ pages, size, renderRegion, onRendered }: TileCanvasProps): ReactNode {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const rendererRef = useRef<TileRenderer>(null);
  const handleRendered = useEffectEvent(onRendered);

  useLayoutEffect(() => {
    if (!canvasRef.current) return;
    const renderer = createTileRenderer(canvasRef.current, renderRegion, () => handleRendered());
    rendererRef.current = renderer;
    return () => renderer.dispose();
  }, [renderRegion]);

  useLayoutEffect(() => rendererRef.current?.showPages(pages, size), [pages, size, renderRegion]);

  return <canvas ref={canvasRef} className="editor-layer" />;
}
