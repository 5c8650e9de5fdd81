/* Syntax colours, shared by the editor and the preview's code blocks. */

.tok-keyword,
.tok-marker {
  color: var(--accent);
}

.tok-string,
.tok-string2,
.tok-inserted,
.tok-code {
  color: var(--code-ink);
}

.tok-number,
.tok-bool,
.tok-atom,
.tok-literal,
.tok-math {
  color: var(--latex-ink);
}

.tok-propertyName,
.tok-definition,
.tok-variableName2,
.tok-labelName,
.tok-link,
.tok-url {
  color: var(--other-ink);
}

.tok-typeName,
.tok-className,
.tok-namespace,
.tok-macroName {
  color: var(--text-ink);
}

.tok-comment,
.tok-meta {
  color: var(--soft-ink);
}

.tok-deleted {
  color: var(--danger);
}

.tok-heading,
.tok-strong {
  font-weight: 700;
}

.tok-emphasis {
  font-style: italic;
}

.tok-strike {
  text-decoration: line-through;
}
