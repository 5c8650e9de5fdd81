.preview-scroller {
  height: 100%;
  overflow: hidden auto;
  overflow-anchor: none;
  overscroll-behavior: contain;
  contain: strict;
  outline: none;
}

.preview-track {
  position: relative;
}

.preview-track > .preview {
  position: absolute;
  inset: 0 0 auto;
}

.preview {
  --gap: 0.75em;
  display: flow-root;
  box-sizing: content-box;
  max-width: 44em;
  margin: 0 auto;
  padding: 4px 20px 32px;
  color: var(--ink);
  font-family: var(--font-prose);
  font-size: var(--font-size, 16px);
  line-height: 1.6;
  overflow-wrap: break-word;
}

/* As layers of their own, unchanged blocks are not painted again. */
.preview-track .block {
  isolation: isolate;
}

/* A float hangs into the next block, which must not take its taps. */
.preview-track .block.floats {
  position: relative;
  z-index: 1;
}

/* `:where` keeps these weaker than any class of a format. */
:where(.preview) :where(p, ul, ol, dl, blockquote, figure, details, pre) {
  margin: var(--gap) 0;
}

:where(.preview) :where(h1, h2, h3, h4, h5, h6) {
  margin: 1.3em 0 0.45em;
  font-size: 1em;
  font-weight: 700;
  line-height: 1.25;
}

:where(.preview) h1 {
  margin-top: 0.65em;
  font-size: 1.65em;
  font-weight: 800;
}

:where(.preview) h2 {
  font-size: 1.35em;
  font-weight: 800;
}

:where(.preview) h3 {
  font-size: 1.15em;
}

:where(.preview) h5,
:where(.preview) h6 {
  font-size: 0.9em;
}

:where(.preview) h6,
:where(.preview) figcaption {
  color: var(--soft-ink);
}

:where(.preview) a:where([href]) {
  color: var(--accent);
  text-decoration-color: color-mix(in srgb, var(--accent) 45%, transparent);
  text-underline-offset: 0.18em;
}

:where(.preview) a:where([href]):active {
  background: var(--well);
}

:where(.preview) :where(ul, ol) {
  padding-inline-start: 1.75em;
}

:where(.preview) li,
:where(.preview li) > :where(ul, ol) {
  margin-block: 0.2em;
}

:where(.preview) blockquote {
  padding-inline-start: 1em;
  border-inline-start: 3px solid var(--button);
  color: var(--soft-ink);
}

:where(.preview) hr {
  margin: 1.6em 0;
  border: 0;
  border-top: 1px solid var(--line);
}

:where(.preview) :where(code, kbd, samp, tt, pre) {
  font-family: var(--font-mono);
  font-size: 0.85em;
  font-variant-ligatures: none;
}

:where(.preview) code,
:where(.preview) kbd {
  padding: 0.12em 0.35em;
  border-radius: 6px;
  background: var(--well);
}

:where(.preview) kbd {
  border: solid var(--line);
  border-width: 1px 1px 2px;
  background: var(--page);
}

:where(.preview) mark {
  border-radius: 3px;
  background: var(--mark);
  color: var(--on-mark);
}

:where(.preview) :where(sub, sup) {
  line-height: 0;
}

:where(.preview) img {
  max-width: 100%;
  object-fit: contain;
  vertical-align: middle;
}

:where(.preview) details {
  padding: 0 14px;
  border: 1px solid var(--line);
  border-radius: 12px;
}

/* Bare text has no margin of its own to keep it off the border. */
:where(.preview) details:where([open]) {
  padding-bottom: 6px;
}

:where(.preview) summary {
  padding-block: max(0.5em, 22px - 0.8em);
  font-weight: 700;
  cursor: pointer;
}

:where(.preview) summary::marker {
  color: var(--accent);
}

.preview summary > :is(h1, h2, h3, h4, h5, h6, p) {
  display: inline;
}

.preview :focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}

[data-theme='dark'] .preview [style*='--own-color'] {
  color: color-mix(in srgb, var(--own-color) 40%, var(--ink)) !important;
}

[data-theme='dark'] .preview [style*='--own-background-color'] {
  background-color: color-mix(in srgb, var(--own-background-color) 16%, transparent) !important;
}
