.math-error {
  color: var(--danger);
  font-family: var(--font-mono);
  font-size: 0.875em;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

/* A wide formula pushes its number along, where KaTeX would lay one over the other. */
.katex-display > .katex > .katex-html:has(> .katex-tag) {
  display: flex;
  align-items: baseline;
}

.katex-display > .katex > .katex-html:has(> .katex-tag)::before {
  content: '';
  flex: 1 0 0;
}

.katex-display > .katex > .katex-html > .katex-tag {
  position: static;
  flex: 1 0 0;
  margin-left: 0.6em;
  text-align: right;
}

/* A positioned box is a paint layer, which each key in its paragraph would update. */
[data-math='inline'] .katex-html > .katex-base {
  position: static;
}

/* An invisible letter at each end keeps a bracket or a comma on the same line as its formula. */
[data-math='inline'] .katex-html > .katex-base:is(:first-child, :last-child) {
  display: inline;
}

[data-math='inline'] .katex-html > .katex-base:first-child::before,
[data-math='inline'] .katex-html > .katex-base:last-child::after {
  content: '\2063';
}

/* A screen reader would otherwise hear a count of the rows that happen to be drawn. */
.katex-mathml .mml-eqn-num::before {
  content: none;
}
