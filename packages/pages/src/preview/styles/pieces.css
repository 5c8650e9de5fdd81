/* What the engine makes of wide parts, tasks, pictures, formulas, diagrams and matches. */

.preview :where(pre, .table-frame, .diagram, [data-math='display'], .block[tabindex]) {
  overflow: auto hidden;
  scrollbar-width: thin;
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

.picture-link {
  text-decoration: none;
}

.picture-link .picture-chip {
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
