.preview-notebook .katex {
  font-size: 1.14em;
}

/* A rail ties what a cell printed to the code above it. */
.doc-outputs {
  display: flow-root;
  padding-inline-start: 12px;
  border-inline-start: 2px solid var(--line);
}

.doc-outputs:not([data-continues]) {
  margin-bottom: 1.2em;
}

.doc-outputs > * {
  margin-block: 0.35em;
}

.doc-outputs > pre {
  font-size: 0.8em;
  line-height: 1.5;
}

.doc-outputs > [data-continued] {
  margin-top: 0;
}

.doc-outputs > [data-continues] {
  margin-bottom: 0;
}

.doc-stderr,
.doc-error {
  padding: 8px 12px;
  border-radius: 10px;
}

.doc-stderr {
  background: var(--text-tint);
  color: var(--text-ink);
}

.doc-error {
  background: var(--pdf-tint);
  color: var(--pdf-ink);
}
