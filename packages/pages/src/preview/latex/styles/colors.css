/* An author's colours, as tones of the theme. In a formula KaTeX writes them as inline styles. */

.tex {
  --tex-red: var(--danger);
  --tex-orange: var(--accent);
  --tex-yellow: var(--text-ink);
  --tex-green: var(--code-ink);
  --tex-teal: color-mix(in srgb, var(--code-ink), var(--other-ink));
  --tex-blue: var(--other-ink);
  --tex-violet: var(--latex-ink);
  --tex-magenta: color-mix(in srgb, var(--latex-ink), var(--pdf-ink));
  --tex-gray: var(--soft-ink);
}

.tex .katex [style*='color:black'] {
  color: var(--ink) !important;
}

.tex-red,
.tex .katex [style*='color:red'] {
  color: var(--tex-red) !important;
}

.tex-orange,
.tex .katex [style*='color:orange'] {
  color: var(--tex-orange) !important;
}

.tex-yellow,
.tex .katex [style*='color:yellow'] {
  color: var(--tex-yellow) !important;
}

.tex-green,
.tex .katex [style*='color:green'] {
  color: var(--tex-green) !important;
}

.tex-teal,
.tex .katex [style*='color:teal'] {
  color: var(--tex-teal) !important;
}

.tex-blue,
.tex .katex [style*='color:blue'] {
  color: var(--tex-blue) !important;
}

.tex-violet,
.tex .katex [style*='color:violet'] {
  color: var(--tex-violet) !important;
}

.tex-magenta,
.tex .katex [style*='color:magenta'] {
  color: var(--tex-magenta) !important;
}

.tex-gray,
.tex .katex [style*='color:gray'] {
  color: var(--tex-gray) !important;
}

[class*='tex-on-'] {
  background: color-mix(in srgb, var(--tone) 10%, transparent);
}

.tex-on-page {
  --tone: transparent;
}

.tex-on-red {
  --tone: var(--tex-red);
}

.tex-on-orange {
  --tone: var(--tex-orange);
}

.tex-on-yellow {
  --tone: var(--tex-yellow);
}

.tex-on-green {
  --tone: var(--tex-green);
}

.tex-on-teal {
  --tone: var(--tex-teal);
}

.tex-on-blue {
  --tone: var(--tex-blue);
}

.tex-on-violet {
  --tone: var(--tex-violet);
}

.tex-on-magenta {
  --tone: var(--tex-magenta);
}

.tex-on-gray {
  --tone: var(--tex-gray);
}

.tex-marked.tex-on-yellow {
  background: color-mix(in srgb, var(--mark) 35%, transparent);
}

.tex-table td:has(.tex-cell-color) {
  position: relative;
}

.tex-table .tex-cell-color {
  position: absolute;
  inset: 0;
  pointer-events: none;
}
