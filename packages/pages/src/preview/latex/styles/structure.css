/* Titles, headings, contents, lists, theorems and notes. */

.tex :is(h1, h2, h3, h4, h5, h6) {
  color: inherit;
  font-weight: 700;
}

.tex h1 {
  margin-top: 1em;
  font-size: 1.5em;
}

.tex h2 {
  font-size: 1.26em;
}

.tex h3 {
  font-size: 1.1em;
}

.tex :is(h5, h6) {
  margin-bottom: -0.55em;
  font-size: 1em;
}

.block:first-child > .tex > :is(h1, h2, h3):first-child {
  margin-top: 0.65em;
}

.tex-number::before {
  content: attr(data-number);
  margin-inline-end: 0.7em;
}

.tex-front {
  margin: 1.4em 0 1.6em;
  text-align: center;
}

.tex .tex-title {
  margin: 0 0 0.5em;
  font-weight: 400;
}

.tex-byline {
  margin-top: 0.6em;
}

.tex-title-page {
  margin: 1.4em 0;
  padding-bottom: 1em;
  border-bottom: 1px solid var(--line);
}

.tex-lead {
  margin-bottom: 0.4em;
  font-size: 1.26em;
  font-weight: 700;
}

.tex-abstract {
  padding: 0 0.9em;
  font-size: 0.93em;
}

.tex-abstract .tex-lead {
  font-size: 1em;
  text-align: center;
}

.tex-contents {
  padding: 0;
  list-style: none;
}

.tex-contents li {
  margin: 0;
  padding-inline-start: 2.4em;
}

.tex-contents .tex-indent-0 {
  padding: 0;
}

.tex-contents .tex-indent-1 {
  padding-inline-start: 1.2em;
}

.tex-contents a {
  display: flex;
  align-items: baseline;
  gap: 0.6em;
  padding-block: max(0.2em, 22px - 0.71em);
  border-bottom: 1px solid var(--line);
  color: inherit;
}

.tex-contents a > span:not(:last-child) {
  flex: none;
  min-width: 1em;
  color: var(--accent);
}

.paper .tex-contents a {
  padding-block: 0.1em;
  border: 0;
}

.tex-list {
  --indent: 1.6em;
  padding-inline-start: var(--indent);
  list-style: none;
}

.tex-list > :is(li[data-number], li:has(> .tex-label), dt + dd) {
  min-height: 1.42em;
}

.tex-list > :is(li, dd) {
  margin: 0.4em 0;
}

.tex-list > :is(li, dd) > :is(p, .tex-list, .table-frame) {
  margin-block: 0.4em;
}

/* A label hangs in the margin. One that is too wide for it pushes the first line along. */
.tex-list > li[data-number]::before,
.tex-label,
.tex-list > dt {
  float: left;
  box-sizing: border-box;
  min-width: var(--indent);
  margin-left: calc(-1 * var(--indent));
  padding-right: 0.35em;
}

.tex-list > li[data-number]::before {
  content: attr(data-number);
  text-align: right;
}

.tex-list > li[data-number=''] {
  margin-left: calc(-1 * var(--indent));
}

.tex-list > dt {
  font-weight: 700;
}

.tex-proof p:has(.tex-qed)::after {
  content: '';
  display: block;
  clear: right;
}

.tex-quote {
  padding: 0 1.2em;
  border: 0;
  color: inherit;
}

.tex hr {
  margin: 0.75em 0;
  border-color: var(--soft-ink);
}

.tex-note-mark {
  color: var(--accent);
  font-size: 0.72em;
  font-style: normal;
}

.tex-footnotes {
  margin: var(--gap) 0;
  padding-inline-start: 0.8em;
  border-inline-start: 2px solid var(--line);
  font-size: 0.84em;
}
