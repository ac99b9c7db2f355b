import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { Point } from '../mark-geometry';
import { createMomentum } from './momentum';

export type Gesture =
  | { type: 'pan' | 'momentum'; offset: Point }
  | { type: 'zoom'; factor: number; origin: Point }
  /** One finger or the primary button. `start` is where it went down. */
  | { type: 'drag'; start: Point; position: Point; offset: Point }
  | { type: 'drag-end' | 'drag-cancel' }
  | { type: 'tap' | 'double-tap' | 'long-press'; position: Point };

const DRAG_THRESHOLD = 5;
const LONG_PRESS_MS = 500;
const DOUBLE_TAP_MS = 300;
const WHEEL_ZOOM_RATE = 0.01;
const MAX_WHEEL_ZOOM_DELTA = 25;

const getDistance = (first: Point, second: Point): number => Math.hypot(first.x - second.x, first.y - second.y);

/** Turns an element's pointer and wheel events into gestures, with positions relative to the element. */
function listenForGestures(element: HTMLElement, emitGesture: (gesture: Gesture) => void, signal: AbortSignal): void {
  const positionsByPointerId = new Map<number, Point>();
  let phase: 'pressed' | 'dragging' | 'panning' | 'consumed' = 'consumed';
  let start: Point = { x: 0, y: 0 };
  let longPressTimer: ReturnType<typeof setTimeout> | undefined;
  let lastTapTime = -Infinity;
  let wasTyping = false;
  const momentum = createMomentum((offset) => emitGesture({ type: 'momentum', offset }));

  function getPosition(event: MouseEvent): Point {
    const { left, top } = element.getBoundingClientRect();
    return { x: event.clientX - left, y: event.clientY - top };
  }

  function emitLongPress(): void {
    if (phase !== 'pressed') return;
    phase = 'consumed';
    emitGesture({ type: 'long-press', position: start });
  }

  function handlePointerDown(event: PointerEvent): void {
    momentum.stop();
    if (event.isPrimary) positionsByPointerId.clear();
    if (event.isPrimary && (event.target as Element).closest('[data-handles-pointer]')) return;
    positionsByPointerId.set(event.pointerId, getPosition(event));
    if (!event.isPrimary || event.button === 1) {
      phase = 'panning';
      return emitGesture({ type: 'drag-cancel' });
    }
    phase = 'pressed';
    start = getPosition(event);
    wasTyping = element.querySelector('textarea:focus') !== null;
    if (event.button === 2) emitLongPress();
    else longPressTimer = setTimeout(emitLongPress, LONG_PRESS_MS);
  }

  function handlePointerMove(event: PointerEvent): void {
    const previous = positionsByPointerId.get(event.pointerId);
    const position = getPosition(event);
    const isResting = phase === 'pressed' || phase === 'consumed';
    if (!previous || (isResting && getDistance(start, position) < DRAG_THRESHOLD)) return;
    // Capturing only now leaves a tap's click to the pin or field under it.
    element.setPointerCapture(event.pointerId);
    positionsByPointerId.set(event.pointerId, position);

    const offset = { x: position.x - previous.x, y: position.y - previous.y };
    const other = [...positionsByPointerId.values()].find((candidate) => candidate !== position);
    if (other) {
      const origin = { x: (position.x + other.x) / 2, y: (position.y + other.y) / 2 };
      emitGesture({ type: 'pan', offset: { x: offset.x / 2, y: offset.y / 2 } });
      emitGesture({ type: 'zoom', factor: getDistance(position, other) / (getDistance(previous, other) || 1), origin });
    } else if (phase === 'panning') {
      emitGesture({ type: 'pan', offset });
    } else {
      phase = 'dragging';
      if (event.pointerType === 'touch') momentum.recordMovement(offset);
      emitGesture({ type: 'drag', start, position, offset });
    }
  }

  function handlePointerEnd(event: PointerEvent): void {
    clearTimeout(longPressTimer);
    if (!positionsByPointerId.delete(event.pointerId) || phase !== 'dragging') return;
    emitGesture({ type: 'drag-end' });
    momentum.start();
  }

  function handleClick(event: MouseEvent): void {
    const isOnControl = (event.target as Element).closest('button, input, select, textarea, [data-handles-pointer]');
    // The tap that ends typing does nothing else.
    if (phase !== 'pressed' || isOnControl || wasTyping) return;
    emitGesture({ type: 'tap', position: start });
    if (event.timeStamp - lastTapTime < DOUBLE_TAP_MS) emitGesture({ type: 'double-tap', position: start });
    lastTapTime = event.timeStamp;
  }

  function handleWheel(event: WheelEvent): void {
    event.preventDefault();
    // Browsers report a touchpad pinch as a wheel event with ctrlKey.
    if (!event.ctrlKey && !event.metaKey)
      return emitGesture({ type: 'pan', offset: { x: -event.deltaX, y: -event.deltaY } });
    const delta = Math.sign(event.deltaY) * Math.min(Math.abs(event.deltaY), MAX_WHEEL_ZOOM_DELTA);
    emitGesture({ type: 'zoom', factor: Math.exp(-delta * WHEEL_ZOOM_RATE), origin: getPosition(event) });
  }

  function handleContextMenu(event: MouseEvent): void {
    if (!(event.target as Element).closest('input, textarea')) event.preventDefault();
  }

  element.addEventListener('pointerdown', handlePointerDown, { signal });
  element.addEventListener('pointermove', handlePointerMove, { signal });
  // A dialog that a long press opens can cover the element before the pointer is released.
  window.addEventListener('pointerup', handlePointerEnd, { signal });
  window.addEventListener('pointercancel', handlePointerEnd, { signal });
  element.addEventListener('click', handleClick, { signal });
  element.addEventListener('wheel', handleWheel, { signal, passive: false });
  element.addEventListener('contextmenu', handleContextMenu, { signal });
  signal.addEventListener('abort', () => {
    clearTimeout(longPressTimer);
    momentum.stop();
  });
}

export function useGestures(elementRef: RefObject<HTMLElement | null>, onGesture: (gesture: Gesture) => void): void {
  const handleGesture = useEffectEvent(onGesture);
  useEffect(() => {
    const controller = new AbortController();
    if (elementRef.current)
      listenForGestures(elementRef.current, (gesture) => handleGesture(gesture), controller.signal);
    return () => controller.abort();
  }, [elementRef]);
}
