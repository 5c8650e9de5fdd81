/* Tables, floats, panels, slides, algorithms and stand-ins. */

.tex-table {
  border-collapse: collapse;
  font-size: 0.93em;
}

:is(.tex-float, .tex-center) .tex-table {
  margin-inline: auto;
}

.tex-wide {
  width: 100%;
}

.tex-table td {
  padding: 0.22em 0.5em;
  vertical-align: baseline;
}

.tex-table:not(.tex-wide) td:not(.tex-wrapped) {
  white-space: nowrap;
}

.paper .tex .tex-table td:not(.tex-wrapped) {
  white-space: normal;
}

.tex-table .tex-wrapped {
  min-width: 8em;
  text-align: start;
}

.tex-wide td:first-child:not(.tex-rule-before) {
  padding-left: 0;
}

.tex-wide td:last-child:not(.tex-rule-after) {
  padding-right: 0;
}

.tex-table .table-frame {
  margin: 0;
}

/* A rule under the last row is written as an empty foot. */
.tex-rule,
.tex-table:has(> tfoot.tex-rule) {
  border: 0 solid var(--ink);
}

.tex-rule {
  border-top-width: 1px;
}

.tex-table:has(> tfoot.tex-rule) {
  border-bottom-width: 1px;
}

.tex-heavy-rule {
  border-top: 2px solid var(--ink);
}

.tex-table:has(> tfoot.tex-heavy-rule) {
  border-bottom: 2px solid var(--ink);
}

.tex-rule-before {
  border-left: 1px solid var(--ink);
}

.tex-rule-after {
  border-right: 1px solid var(--ink);
}

.tex-float {
  margin: 1.2em 0;
  text-align: center;
}

.tex figcaption {
  width: fit-content;
  max-width: 100%;
  margin: 0.5em auto;
  color: inherit;
  font-size: 0.88em;
  text-align: start;
}

/* Figures are drawn for white paper, often with no background of their own. */
.tex img {
  border-radius: 4px;
  background: #fff;
}

.tex-panel,
.tex-slide {
  margin: var(--gap) 0;
  padding: 0 0.8em;
  border: 1px solid var(--line);
  border-radius: 12px;
}

.tex-panel-title {
  margin: 0.65em 0 -0.4em;
  font-weight: 700;
}

.tex-panel-title:last-child {
  margin-bottom: 0.65em;
}

.tex-slide {
  min-height: 4em;
  background: var(--page);
}

.tex-slide > h3 {
  margin: 0.7em 0;
  padding-bottom: 0.45em;
  border-bottom: 2px solid var(--button);
}

.tex-framed,
.tex-marked {
  padding: 0.1em 0.25em;
  -webkit-box-decoration-break: clone;
  box-decoration-break: clone;
}

.tex-framed {
  border: 1px solid var(--soft-ink);
}

.tex .tex-algorithm {
  margin: 1.2em 0;
  border-block: 2px solid var(--ink);
}

.tex .tex-algorithm figcaption {
  width: auto;
  margin: 0.35em 0;
}

.tex-steps {
  margin: 0.35em 0;
  font-size: 0.93em;
  text-align: start;
  counter-reset: step;
}

.tex-steps p {
  margin: 0.1em 0;
}

.tex-substeps {
  margin-left: 0.3em;
  padding-left: 0.8em;
  border-left: 1px solid var(--line);
}

.tex-numbered {
  position: relative;
  padding-left: 1.7em;
}

.tex-numbered .tex-step::before {
  content: counter(step) ':';
  counter-increment: step;
  position: absolute;
  left: 0;
  color: var(--soft-ink);
}

.tex-folded,
.tex-absent {
  border: 0;
  border-radius: 12px;
  background: color-mix(in srgb, #808080 10%, transparent);
  color: var(--soft-ink);
  font: 0.78em / 1.6 var(--font-prose);
  text-align: start;
}

.tex-folded > div {
  padding-bottom: 1em;
  font-family: var(--font-mono);
  font-size: 0.9em;
  font-variant-ligatures: none;
  white-space: pre-wrap;
}

.tex-absent {
  padding: 0.7em 14px;
}

.tex .tex-absent code {
  padding: 0;
  background: none;
  font-size: 0.92em;
}
