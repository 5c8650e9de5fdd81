/* Matches the height of Nunito's small letters. */
.preview-markdown .katex {
  font-size: 1.14em;
}

/* The pieces of a huge block meet without a seam. */
.preview :is(p, ul, ol, li, blockquote)[data-continued] {
  margin-top: 0;
}

.preview :is(p, ul, ol, li, blockquote)[data-continues] {
  margin-bottom: 0;
}

.preview li[data-continued] {
  list-style: none;
}

.preview [data-md='long'] {
  padding-inline-start: 3.25em;
}

/* Keeps the margin of the last child inside, so that the bar is unbroken. */
.preview blockquote[data-continues]::after {
  content: '';
  display: flow-root;
}

.preview blockquote[data-continued] > :first-child,
.preview blockquote[data-continued] > :first-child > li:first-child {
  margin-top: 0;
}

.preview table:is([data-continued], [data-continues]) {
  table-layout: fixed;
}

.preview [data-md~='alert'] {
  padding: 1px 1em;
  border-color: var(--alert-ink);
  border-radius: 3px;
  border-start-end-radius: 12px;
  border-end-end-radius: 12px;
  background: color-mix(in srgb, var(--alert-ink) 8%, transparent);
  color: var(--ink);
}

.preview [data-md~='alert'][data-continued] {
  padding-top: 0;
  border-top-left-radius: 0;
  border-top-right-radius: 0;
}

.preview [data-md~='alert'][data-continues] {
  padding-bottom: 0;
  border-bottom-left-radius: 0;
  border-bottom-right-radius: 0;
}

.preview [data-md='alert-title'] {
  color: var(--alert-ink);
  font-weight: 700;
}

.preview [data-md='alert-title'] + * {
  margin-top: -0.5em;
}

.preview [data-md~='alert'] > details:first-child {
  margin: 0;
  padding: 0;
  border: 0;
}

.preview summary[data-md='alert-title'] + * {
  margin-top: 0;
}

.preview summary[data-md='alert-title']::marker {
  color: inherit;
}

/* The icons are lucide's. */
[data-md='alert-title']::before {
  content: '';
  display: inline-block;
  width: 1.1em;
  height: 1.1em;
  margin-inline-end: 0.45em;
  background: currentColor;
  vertical-align: -0.18em;
  mask: var(--alert-icon);
}

[data-md='alert note'] {
  --alert-ink: var(--other-ink);
  --alert-icon: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='black' stroke-width='2' stroke-linecap='round' stroke-linejoin='round'%3E%3Ccircle cx='12' cy='12' r='10'/%3E%3Cpath d='M12 16v-4M12 8h.01'/%3E%3C/svg%3E");
}

[data-md='alert tip'] {
  --alert-ink: var(--code-ink);
  --alert-icon: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='black' stroke-width='2' stroke-linecap='round' stroke-linejoin='round'%3E%3Cpath d='M15 14c.2-1 .7-1.7 1.5-2.5 1-.9 1.5-2.2 1.5-3.5A6 6 0 0 0 6 8c0 1 .2 2.2 1.5 3.5.7.7 1.3 1.5 1.5 2.5M9 18h6M10 22h4'/%3E%3C/svg%3E");
}

[data-md='alert important'] {
  --alert-ink: var(--latex-ink);
  --alert-icon: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='black' stroke-width='2' stroke-linecap='round' stroke-linejoin='round'%3E%3Cpath d='M21 15a2 2 0 0 1-2 2H7l-4 4V5a2 2 0 0 1 2-2h14a2 2 0 0 1 2 2zM12 7v2M12 13h.01'/%3E%3C/svg%3E");
}

[data-md='alert warning'] {
  --alert-ink: var(--text-ink);
  --alert-icon: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='black' stroke-width='2' stroke-linecap='round' stroke-linejoin='round'%3E%3Cpath d='m21.73 18-8-14a2 2 0 0 0-3.48 0l-8 14A2 2 0 0 0 4 21h16a2 2 0 0 0 1.73-3M12 9v4M12 17h.01'/%3E%3C/svg%3E");
}

[data-md='alert caution'] {
  --alert-ink: var(--pdf-ink);
  --alert-icon: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='black' stroke-width='2' stroke-linecap='round' stroke-linejoin='round'%3E%3Cpath d='M7.86 2h8.28L22 7.86v8.28L16.14 22H7.86L2 16.14V7.86zM12 8v4M12 16h.01'/%3E%3C/svg%3E");
}

/* Padding on an inline link widens it for a thumb without moving the lines apart. */
[data-md='citation'] > a,
[data-md='back'] {
  margin: 0 -6px;
  padding: 14px 8px;
  border-radius: 10px;
  font-weight: 700;
  text-decoration: none;
}

.preview [data-md~='footnote'] {
  margin: 0;
  padding-inline-start: 2.2em;
  color: var(--soft-ink);
  font-size: 0.875em;
}

.preview [data-md~='footnote'][data-md~='first'] {
  margin-top: 1.6em;
  border-top: 1px solid var(--line);
}

[data-md~='uncited'] {
  list-style: circle;
}

.preview [data-md='front-matter'] {
  font-size: 0.8em;
}

[data-md='front-matter'] th {
  width: 1%;
  vertical-align: top;
  white-space: nowrap;
}

[data-md='front-matter'] td {
  overflow-wrap: anywhere;
}

[data-md='error'] {
  color: var(--danger);
  font-weight: 700;
}
