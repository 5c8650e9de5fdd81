/* What the engine makes of code, tables, tasks, pictures, formulas, diagrams and matches. */

.preview :where(pre, .table-frame, .diagram, [data-math='display'], .block[tabindex]) {
  overflow: auto hidden;
  scrollbar-width: thin;
}

:where(.preview) .code-card {
  margin: var(--gap) 0;
  border: 1px solid var(--line);
  border-radius: 12px;
  background: var(--page);
  color: var(--ink);
  font-style: normal;
  text-align: left;
}

.code-strip {
  display: flex;
  align-items: center;
  height: 2.6em;
  padding-left: 14px;
  border-radius: 11px 11px 0 0;
  background: var(--well);
  color: var(--soft-ink);
  font: 700 0.75em var(--font-prose);
  -webkit-user-select: none;
  user-select: none;
}

.code-copy {
  min-width: 64px;
  height: 44px;
  margin-left: auto;
  padding: 0 14px;
  border: 0;
  border-radius: 12px;
  background: none;
  color: var(--accent);
  font: inherit;
  cursor: pointer;
}

.code-copy:active {
  opacity: 0.5;
}

.code-card > pre {
  margin: 0;
  padding: 10px 14px 12px;
  line-height: 1.55;
  tab-size: 4;
}

.preview pre code {
  padding: 0;
  background: none;
  font-size: inherit;
}

:where(.preview) .table-frame {
  margin: var(--gap) 0;
}

.table-ruled {
  border: 1px solid var(--line);
  border-radius: 12px;
}

/* A shade marks an edge with more behind it. Patches that scroll along cover it at either end. */
.table-ruled[tabindex] {
  --shade: color-mix(in srgb, var(--soft-ink) 30%, transparent);
  background:
    linear-gradient(var(--card) 0 0) left / 16px no-repeat local,
    linear-gradient(var(--card) 0 0) right / 16px no-repeat local,
    linear-gradient(to right, var(--shade), transparent) left / 14px no-repeat,
    linear-gradient(to left, var(--shade), transparent) right / 14px no-repeat var(--card);
}

@media screen {
  .table-ruled .wordy {
    min-width: 12em;
  }
}

.table-ruled > table {
  float: none;
  min-width: 100%;
  border-collapse: collapse;
  border-style: hidden;
  font-size: 0.92em;
  line-height: 1.45;
}

:where(.table-ruled) :is(th, td) {
  padding: 0.5em 0.8em;
  border: 1px solid var(--line);
}

:where(.table-ruled) th {
  background: var(--well);
}

:where(.table-ruled) th:where(:not([align])) {
  text-align: start;
}

:is(.code-card, .table-frame)[data-continued] {
  margin-top: 0;
  border-top: 0;
  border-top-left-radius: 0;
  border-top-right-radius: 0;
}

:is(.code-card, .table-frame)[data-continues] {
  margin-bottom: 0;
  border-bottom-left-radius: 0;
  border-bottom-right-radius: 0;
}

.code-card[data-continues] {
  border-bottom: 0;
}

.code-card[data-continued] > pre {
  padding-top: 0;
}

.code-card[data-continues] > pre {
  padding-bottom: 0;
}

.preview .task {
  list-style: none;
}

/* The input is the area for a thumb. Its pseudo-element is the box that shows. */
.preview input {
  display: inline-grid;
  place-content: center;
  width: 44px;
  height: 1.8em;
  margin: -0.1em calc(0.7em - 22px);
  border: 0;
  border-radius: 10px;
  background: none;
  font: inherit;
  vertical-align: top;
  appearance: none;
  opacity: 1;
}

.preview input:enabled {
  cursor: pointer;
}

.preview input:enabled:active {
  opacity: 0.5;
}

.preview .task > input:first-child,
.preview .task > p:first-child > input:first-child {
  margin-inline: calc(-1.15em - 22px) calc(0.88em - 22px);
}

.preview input::before {
  content: '';
  width: 1.35em;
  height: 1.35em;
  background: var(--accent);
  mask: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='black' stroke-width='2'%3E%3Crect x='3' y='3' width='18' height='18' rx='3'/%3E%3C/svg%3E");
}

.preview input:checked::before {
  mask: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='black' stroke-width='2' stroke-linecap='round' stroke-linejoin='round'%3E%3Crect x='3' y='3' width='18' height='18' rx='3'/%3E%3Cpath d='m8 12.2 2.8 2.8 5.2-5.6'/%3E%3C/svg%3E");
}

.preview img[width][height] {
  height: auto;
}

.picture-awaited {
  display: inline-block;
}

.picture-chip {
  display: inline-block;
  box-sizing: border-box;
  max-width: 100%;
  margin: 2px 0;
  padding: 0.25em 0.8em;
  overflow: hidden;
  border-radius: 999px;
  background: var(--well);
  color: var(--soft-ink);
  font: 600 calc(var(--font-size) * 0.8) / 1.5 var(--font-prose);
  text-indent: 0;
  text-overflow: ellipsis;
  vertical-align: middle;
  white-space: nowrap;
}

[href] .picture-chip {
  color: var(--accent);
}

.picture-chip::before {
  content: '';
  display: inline-block;
  width: 1.1em;
  height: 1.1em;
  margin-inline-end: 0.4em;
  background: currentColor;
  vertical-align: -0.2em;
  mask: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='black' stroke-width='2' stroke-linecap='round' stroke-linejoin='round'%3E%3Crect x='3' y='3' width='18' height='18' rx='3'/%3E%3Ccircle cx='9' cy='9' r='2'/%3E%3Cpath d='m21 15-4.5-4.5L6 21'/%3E%3C/svg%3E");
}

.preview [data-math='display'] {
  display: block;
  margin: 0.4em 0;
  padding: 0.35em 0;
  text-align: center;
  text-indent: 0;
}

.preview [data-math] {
  direction: ltr;
  unicode-bidi: isolate;
}

.preview .katex-display {
  margin: 0;
}

.diagram {
  margin: var(--gap) 0;
  padding: 8px 0;
  contain: layout;
  color: var(--soft-ink);
  text-align: center;
}

.diagram > svg {
  display: block;
  height: auto;
  margin: auto;
}

.diagram-error {
  padding: 10px 14px;
  border: 1px solid var(--line);
  border-radius: 12px;
  font: 0.8em / 1.5 var(--font-mono);
  font-variant-ligatures: none;
  text-align: left;
  white-space: pre-wrap;
}

.diagram-error > b {
  display: block;
  color: var(--danger);
  font: 700 1.15em / 1.8 var(--font-prose);
}

.preview .found.current {
  background: var(--button);
  color: var(--on-button);
  box-shadow: 0 0 0 1.5px var(--accent);
}
