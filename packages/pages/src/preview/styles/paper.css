/* The exported page. It carries the screen's styles, and these turn them black on white. */

@page {
  margin: 20mm;
}

html.paper,
.paper body {
  height: auto;
  overflow: visible;
}

.paper {
  --font-size: 11pt;
}

/* Where widths are measured. A little under A4's text width, as printers differ in their scale. */
.paper-offscreen {
  position: fixed;
  width: 600px;
  contain: strict;
  visibility: hidden;
}

html.paper {
  --page: #fff;
  --card: #fff;
  --well: #f2f2f2;
  --line: #ccc;
  --ink: #000;
  --soft-ink: #444;
  --accent: #000;
  --button: #999;
  --danger: #a31515;
  --success: #14602e;
  --mark: #ffe9a3;
  --on-mark: #000;
  --markdown-ink: #803300;
  --text-ink: #614b00;
  --latex-ink: #4b2f94;
  --pdf-ink: #8f1d28;
  --code-ink: #14602e;
  --other-ink: #164e7d;
  color-scheme: only light;
  print-color-adjust: exact;
}

.paper .preview {
  display: block;
  max-width: none;
  padding: 0;
  line-height: 1.45;
}

.paper .preview :is(pre, .table-frame, .diagram, [data-math]) {
  overflow: visible;
  contain: none;
}

.paper .table-ruled {
  border-radius: 0;
}

.paper .code-strip:empty {
  display: none;
}

/* Paper cannot scroll, so a long word or a crowded row breaks before it runs off the page. */
.paper .wordy,
.paper .table-ruled tr:has(> :nth-child(8)) > * {
  overflow-wrap: anywhere;
}

.paper .table-ruled tr:has(> :nth-child(8)) > * {
  padding-inline: 0.3em;
  font-size: 0.8em;
}

.paper .preview pre {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.paper .preview .katex-display > .katex {
  white-space: normal;
}

.paper :is(h1, h2, h3, h4, h5, h6, summary, .code-strip) {
  break-after: avoid;
}

.preview .tex-page-break {
  display: none;
}

.paper .preview .tex-page-break {
  display: block;
  margin: 0;
  visibility: hidden;
  break-before: page;
}

.paper :is(tr, figure, .tex-slide, .diagram, [data-math='display']) {
  break-inside: avoid;
}

.paper :is(img, .diagram > svg) {
  min-width: 0 !important;
  max-height: 230mm;
}
