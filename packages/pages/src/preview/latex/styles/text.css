/* Type, and what stands in a line of text. */

.tex {
  font-family: KaTeX_Main, 'Times New Roman', serif;
  font-size: 1.1em;
  line-height: 1.42;
  /* Each formula is several paint layers. This lets a key repaint only those of its own block. */
  isolation: isolate;
}

/* The text is already KaTeX's face, so formulas need no enlarging to match it. */
.preview .tex .katex {
  font-size: 1em;
  text-transform: none;
}

.tex a {
  text-decoration: none;
}

.tex code {
  font-size: 0.8em;
  font-style: normal;
}

.tex .code-card {
  font-size: 0.9em;
}

.tex-sans {
  font-family: KaTeX_SansSerif, sans-serif;
}

.tex-mono {
  font-family: KaTeX_Typewriter, var(--font-mono);
  overflow-wrap: anywhere;
}

.tex-small-caps {
  font-variant-caps: small-caps;
}

.tex-uppercase {
  text-transform: uppercase;
}

.tex-lowercase {
  text-transform: lowercase;
}

.tex-underline {
  text-decoration: underline;
  text-underline-offset: 0.15em;
}

.tex-strike {
  text-decoration: line-through;
}

/* Closer together than on paper, so that both ends stay readable on a phone. */
.tex-size-1 {
  font-size: calc(var(--font-size) * 0.82);
}

.tex-size-2 {
  font-size: calc(var(--font-size) * 0.92);
}

.tex-size-3 {
  font-size: var(--font-size);
}

.tex-size-4 {
  font-size: calc(var(--font-size) * 1.22);
}

.tex-size-5 {
  font-size: calc(var(--font-size) * 1.38);
}

.tex-size-6 {
  font-size: calc(var(--font-size) * 1.55);
}

.tex-size-7 {
  font-size: calc(var(--font-size) * 1.8);
  line-height: 1.2;
}

.tex-left {
  text-align: start;
}

.tex-center {
  text-align: center;
}

.tex-right {
  text-align: end;
}

.tex-spread {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  column-gap: 0.5em;
}

.tex-spread > :nth-child(2):last-child {
  margin-left: auto;
}

.tex-blank {
  display: inline-block;
  max-width: 100%;
  border-bottom: 1px solid;
}

.tex-stack {
  display: inline-block;
  vertical-align: middle;
}

.tex-qed {
  float: right;
  margin-left: 1em;
  font-style: normal;
}

.tex-key {
  font-family: KaTeX_SansSerif, sans-serif;
  font-size: 0.88em;
  font-style: normal;
}

.tex-unknown,
.tex-error {
  color: color-mix(in srgb, var(--soft-ink) 45%, #757575);
  font: 0.78em var(--font-mono);
  font-variant-ligatures: none;
  overflow-wrap: anywhere;
}

.katex .tex-unknown {
  font: inherit;
}

.tex-error {
  color: var(--danger);
}

.tex .math-error {
  font-size: 0.78em;
  font-style: normal;
}
