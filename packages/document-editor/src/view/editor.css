.editor {
  position: relative;
  width: 100%;
  height: 100%;
  color-scheme: light;
  font-family: Roboto, 'Helvetica Neue', Arial, sans-serif;
  -webkit-text-size-adjust: none;
  -webkit-tap-highlight-color: transparent;
}

.editor-view {
  position: absolute;
  inset: 0;
  /* Unlike hidden, clip keeps the browser from scrolling to a focused field. */
  overflow: clip;
  isolation: isolate;
  cursor: crosshair;
  -webkit-user-select: none;
  user-select: none;
  -webkit-touch-callout: none;
}

.editor-view,
.editor-view * {
  box-sizing: border-box;
  touch-action: none;
}

.editor-view:is([data-tool='pan'], [data-tool='fill'], [data-tool='eraser']) {
  cursor: grab;
}

.editor-view[data-tool='text'] {
  cursor: text;
}

.editor-page {
  position: absolute;
  top: 0;
  left: 0;
}

.editor-layer {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  pointer-events: none;
}

.editor-marks path {
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.editor-marks text {
  white-space: pre;
  text-rendering: geometricPrecision;
}

.editor-hit-area {
  stroke: transparent;
  stroke-width: 28px;
  vector-effect: non-scaling-stroke;
}

.editor-erasable {
  pointer-events: visiblePainted;
  cursor: pointer;
}

@media (hover: hover) {
  .editor-erasable:hover {
    opacity: 0.4;
  }
}

.editor-text-input,
.editor-field {
  position: absolute;
  margin: 0;
  padding: 0;
  border: 0;
  border-radius: 0;
  font-family: inherit;
  resize: none;
  appearance: none;
  -webkit-user-select: text;
  user-select: text;
}

.editor-text-input {
  overflow: hidden;
  background: rgb(255 255 255 / 70%);
  outline: 1px dashed var(--editor-accent);
}

.editor-field {
  padding: 0 0.2em;
  background: var(--editor-field);
  color: black;
  line-height: 1.2;
}

.editor-field:focus {
  outline: 2px solid var(--editor-accent);
}

.editor-field:disabled {
  background: white;
  opacity: 1;
  pointer-events: none;
  -webkit-text-fill-color: black;
}

.editor-field:is([type='checkbox'], [type='radio']) {
  padding: 0;
  border: 1px solid black;
  cursor: pointer;
}

.editor-field[type='checkbox']:checked {
  background-image: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 10 10'%3E%3Cpath d='M2 5l2 2.500 4-5' fill='none' stroke='black' stroke-width='1.300'/%3E%3C/svg%3E");
}

.editor-field[type='radio'] {
  border-radius: 50%;
}

.editor-field[type='radio']:checked {
  background-image: radial-gradient(closest-side, black 55%, transparent 62%);
}

.editor-stamp-frame {
  position: absolute;
  outline: 2px dashed var(--editor-accent);
  outline-offset: 2px;
  cursor: move;
}

.editor-stamp-handle {
  position: absolute;
  right: -28px;
  bottom: -28px;
  width: 48px;
  height: 48px;
  background: radial-gradient(circle, var(--editor-accent) 8px, white 9px 11px, transparent 12px);
  cursor: nwse-resize;
}

.editor-pin {
  position: absolute;
  width: 48px;
  height: 48px;
  margin: -48px 0 0 -24px;
  padding: 0;
  border: 0;
  background: none;
  font: inherit;
  font-weight: 700;
  text-anchor: middle;
  transform-origin: bottom;
  filter: drop-shadow(0 1px 2px rgb(0 0 0 / 40%));
  cursor: pointer;
}

.editor-pin text {
  dominant-baseline: central;
}

.editor-pin[aria-current='true'] {
  z-index: 1;
  transform: scale(1.35);
}

.editor-view:not([data-tool='pan']) .editor-pin {
  pointer-events: none;
}
