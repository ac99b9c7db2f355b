import type { ReactNode } from 'react';
import type { EditorPin } from '../protocol';
import { getPointStyle } from './box-style';

interface PinMarkerProps {
  pin: EditorPin;
  isSelected: boolean;
  onPress: () => void;
}

export function PinMarker({ pin, isSelected, onPress }: PinMarkerProps): ReactNode {
  return (
    <button
      type="button"
      className="editor-pin"
      style={getPointStyle(pin)}
      title={pin.title}
      aria-label={`${pin.label} ${pin.title}`}
      aria-current={isSelected}
      onClick={onPress}
    >
      <svg viewBox="0 0 48 48" aria-hidden>
        <path
          d="M24 47C20 40 10 33 10 23a14 14 0 0 1 28 0c0 10-10 17-14 24Z"
          fill={pin.color}
          stroke="white"
          strokeWidth={2}
        />
        {pin.label ? (
          <text x={24} y={23} fill="white" fontSize={pin.label.length > 2 ? 10 : 14}>
            {pin.label}
          </text>
        ) : (
          <circle cx={24} cy={23} r={5} fill="white" />
        )}
      </svg>
    </button>
  );
}
