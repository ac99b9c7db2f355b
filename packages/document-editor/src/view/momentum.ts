import type { Point } from '../mark-geometry';

/** The release velocity is that of the movement within this time before the release. */
const SAMPLE_WINDOW_MS = 80;
const DECAY_TIME_MS = 325;
/** In pixels per millisecond. */
const MIN_SPEED = 0.05;

interface Momentum {
  recordMovement(offset: Point): void;
  /** Continues the recorded movement while it slows down. */
  start(): void;
  stop(): void;
}

export function createMomentum(onMove: (offset: Point) => void): Momentum {
  let samples: (Point & { time: number })[] = [];
  let frameId = 0;

  const listRecentSamples = (): typeof samples =>
    samples.filter(({ time }) => performance.now() - time < SAMPLE_WINDOW_MS);

  function scheduleFrame(velocity: Point, previousTime: number): void {
    if (Math.hypot(velocity.x, velocity.y) < MIN_SPEED) return;
    frameId = requestAnimationFrame(() => {
      const elapsedMs = performance.now() - previousTime;
      const decay = Math.exp(-elapsedMs / DECAY_TIME_MS);
      const travelMs = DECAY_TIME_MS * (1 - decay);
      onMove({ x: velocity.x * travelMs, y: velocity.y * travelMs });
      scheduleFrame({ x: velocity.x * decay, y: velocity.y * decay }, previousTime + elapsedMs);
    });
  }

  return {
    recordMovement(offset) {
      samples = [...listRecentSamples(), { ...offset, time: performance.now() }];
    },
    start() {
      const getSpeed = (axis: keyof Point): number =>
        listRecentSamples().reduce((sum, sample) => sum + sample[axis], 0) / SAMPLE_WINDOW_MS;
      scheduleFrame({ x: getSpeed('x'), y: getSpeed('y') }, performance.now());
    },
    stop: () => cancelAnimationFrame(frameId),
  };
}
