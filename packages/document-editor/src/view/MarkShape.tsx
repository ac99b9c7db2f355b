import { memo, type ReactNode } from 'react';
import { buildPrimitives, type Mark, type Primitive, type Size, type StampLocale } from '../mark-geometry';

function PrimitiveShape({ primitive }: { primitive: Primitive }): ReactNode {
  if (primitive.type === 'image')
    return <image {...primitive.box} href={`data:image/png;base64,${primitive.pngBase64}`} />;
  if (primitive.type === 'text') {
    return (
      <text {...primitive.baselineStart} fontSize={primitive.fontSize} fill={primitive.color}>
        {primitive.text}
      </text>
    );
  }
  const pathData = primitive.segments
    .map(({ command, points }) => command + points.map(({ x, y }) => `${x},${y}`).join(' '))
    .join('');
  return (
    <>
      <path d={pathData} stroke={primitive.color} strokeWidth={primitive.strokeWidth} />
      <path d={pathData} className="editor-hit-area" />
    </>
  );
}

interface MarkShapeProps extends StampLocale {
  mark: Mark;
  pageSize: Size;
}

export const MarkShape = memo(function MarkShape({ mark, pageSize, ...locale }: MarkShapeProps): ReactNode {
  return buildPrimitives(mark, pageSize, locale).map((primitive, index) => (
    <PrimitiveShape key={index} primitive={primitive} />
  ));
});
