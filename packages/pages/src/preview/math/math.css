.math-error {
  color: var(--danger);
  font-family: var(--font-mono);
  font-size: 0.875em;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
