body {
  font-size: 14px;
  font-variant-numeric: tabular-nums;
}
.mantine-Input-wrapper[data-variant='default']:not([data-error]) {
  --input-bd: var(--borderStrong);
}

:is(.mantine-Checkbox-input, .mantine-Radio-radio):not(:checked) {
  border-color: var(--borderStrong);
}

.mantine-Pagination-control[data-active] {
  color: var(--onPrimary);
}

/* Layout */
.column {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  min-height: 0;
}
.columns {
  display: flex;
  flex: 1;
  min-width: 0;
  min-height: 0;
}
.scroll-area {
  flex: 1;
  min-height: 0;
  overflow: auto;
}
.toolbar {
  display: flex;
  flex: none;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  min-height: 53px;
  padding: 8px 16px;
  border-bottom: 1px solid var(--border);
}
.sidebar {
  display: flex;
  flex: none;
  flex-direction: column;
  width: clamp(240px, 17vw, 320px);
  border-right: 1px solid var(--border);
  background: var(--background);
}
.side-panel {
  display: flex;
  flex: none;
  flex-direction: column;
  width: clamp(380px, 28vw, 540px);
  border-left: 1px solid var(--border);
}
/* A narrow window has no room for three columns. */
@media (width < 1200px) {
  main:has(+ .side-panel) .sidebar {
    display: none;
  }
}
.section {
  padding: 14px 16px;
  border-top: 1px solid var(--border);
}
.section-title,
.mantine-Table-thead th,
.table-header {
  margin: 0;
  color: var(--textMuted);
  font-size: 11px;
  font-weight: 650;
  letter-spacing: 0.07em;
  text-transform: uppercase;
}
/* Keeps the submit button of a long form in view. */
.form-footer {
  position: sticky;
  bottom: 0;
  z-index: 1;
  margin-block: -12px;
  padding-block: 12px;
  background: var(--surface);
}
.mantine-InputWrapper-label {
  font-weight: 500;
}
.hidden-when-empty:empty {
  display: none;
}
.user-text {
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
mark {
  background: var(--warningMuted);
  color: var(--text);
  font-weight: 600;
}

/* Navigation and rows */
.navigation-item {
  display: flex;
  flex: none;
  align-items: center;
  gap: 8px;
  height: 32px;
  padding: 0 10px;
  border-radius: 4px;
  color: inherit;
  text-decoration: none;
  white-space: nowrap;
}
button.navigation-item {
  width: 100%;
  border: 0;
  background: none;
  outline-offset: -2px;
  cursor: pointer;
}
button.navigation-item:disabled {
  opacity: 0.5;
  pointer-events: none;
}
.navigation-item svg,
.row > svg {
  flex: none;
}
.navigation-item:hover,
a.row:hover {
  background: var(--surfaceMuted);
}
.navigation-item:is([aria-current='page'], :has([aria-current='page'])) {
  background: var(--primaryMuted);
  color: var(--primary);
  font-weight: 600;
}
.plain-link {
  color: inherit;
  text-decoration: none;
}
.row {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 52px;
  padding: 8px;
  border-bottom: 1px solid var(--border);
  color: inherit;
  text-decoration: none;
}
.row,
.comment {
  content-visibility: auto;
  contain-intrinsic-height: auto 48px;
}
.table-row {
  position: relative;
  display: grid;
  align-items: center;
  gap: 12px;
  height: 52px;
  padding: 0 16px;
  border-bottom: 1px solid var(--border);
}
.table-header {
  flex: none;
  height: 34px;
}
.project-table-row {
  grid-template-columns: minmax(0, 4fr) 130px minmax(0, 2fr) minmax(0, 3fr) 64px;
}
/* Extends a link over its whole table row. */
.row-link::after {
  content: '';
  position: absolute;
  inset: 0;
}
.table-row:has(.row-link):hover {
  background: var(--background);
}
[data-drop-active='true'] {
  outline: 2px dashed var(--primary);
  outline-offset: -2px;
  background: var(--primaryMuted);
}

/* Memos */
.thumbnail {
  position: relative;
  display: grid;
  flex: none;
  place-content: center;
  place-items: center;
  overflow: hidden;
  border-radius: 2px;
  background: var(--surfaceMuted) center / cover;
  color: var(--textMuted);
}
.thumbnail img {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.thumbnail[data-document='true'] img {
  border: 1px solid var(--border);
  object-position: top;
}
.memo-item {
  position: relative;
  min-width: 0;
  user-select: none;
}
.memo-item:hover {
  background: var(--background);
}
.memo-item[data-selected='true'],
:is(a, div).row[aria-current='true'] {
  background: var(--primaryMuted);
}
.memo-checkbox {
  position: absolute;
  top: 16px;
  left: 16px;
}
.memo-card {
  display: block;
  padding: 8px;
}
.memo-item:not(:hover, :focus-within) .memo-card + .memo-checkbox:not(:has(:checked)) {
  opacity: 0;
}
.memo-tiles {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(180px, 1fr));
}
.memo-table {
  container-type: inline-size;
}
.memo-table-row {
  grid-template-columns: 40px minmax(0, 3fr) minmax(0, 2fr) minmax(0, 1.2fr) 110px;
  padding-left: 48px;
}
@container (width < 720px) {
  .memo-table-row {
    grid-template-columns: 40px minmax(0, 3fr) minmax(0, 1.2fr) 110px;
  }
  .memo-table-row > :nth-child(3) {
    display: none;
  }
}
.unread-dot {
  flex: none;
  width: 8px;
  height: 8px;
  border-radius: 50%;
  background: var(--primary);
}
.preview {
  display: block;
  width: 100%;
  height: clamp(220px, 19vw, 380px);
  background: var(--surfaceMuted);
  object-fit: contain;
}
.signature-canvas {
  border: 1px solid var(--borderStrong);
  background: white;
  touch-action: none;
}

/* Site diary */
.calendar {
  width: 100%;
  border-collapse: collapse;
  table-layout: fixed;
}
.calendar th {
  padding: 6px 8px;
  text-align: left;
}
.calendar td {
  height: 104px;
  padding: 8px;
  border: 1px solid var(--border);
  vertical-align: top;
}
.calendar td:empty {
  background: var(--background);
}

/* QR labels: 2 by 4 on an A4 sheet */
.label-sheet {
  display: grid;
  grid-template-columns: 105mm 105mm;
  grid-auto-rows: 74mm;
  width: 210mm;
  background: white;
  color: black;
}
.label {
  display: flex;
  align-items: center;
  gap: 3mm;
  overflow: hidden;
  padding: 6mm;
  hyphens: auto;
  border: 1px dashed #ccc;
  break-inside: avoid;
  overflow-wrap: anywhere;
}
.label svg {
  flex: none;
  width: 36mm;
  height: 36mm;
}
@page {
  size: A4;
  margin: 0;
}
@media print {
  .toolbar,
  .sidebar,
  .side-panel,
  .section,
  .mantine-Notifications-root {
    display: none;
  }
  .column,
  .columns,
  .scroll-area {
    display: block;
    height: auto !important;
    overflow: visible;
    padding: 0 !important;
  }
  .label {
    border: 0;
  }
}
