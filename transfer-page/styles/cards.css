.card {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  /* All cards have one height, so that the rows do not move when the connection state changes. */
  min-height: 17.25rem;
  padding: 32px 24px;
  border: 2px solid transparent;
  border-radius: 28px;
  background: var(--surface);
  text-align: center;
}

.card .tile {
  width: 56px;
  height: 56px;
  margin-bottom: 14px;
  border-radius: 18px;
  font-size: 28px;
}

.card h2 {
  font-size: 1.5rem;
  font-weight: 600;
  line-height: 1.3;
  text-wrap: balance;
}

.card p {
  max-width: 32rem;
  margin-top: 6px;
  color: var(--onSurfaceVariant);
  text-wrap: balance;
}

.drop-zone {
  border: 2px dashed var(--outlineVariant);
}

.drop-zone,
.drop-zone .tile {
  transition: 150ms ease-out;
  transition-property: background-color, border-color, color, transform;
}

.drop-zone button,
.code-controls {
  margin-top: 18px;
}

.dragging .drop-zone {
  border-color: var(--primary);
  background: var(--primaryContainer);
}

.dragging .drop-zone :is(h2, p) {
  color: var(--onPrimaryContainer);
}

.dragging .drop-zone .tile {
  background: var(--primary);
  color: var(--onPrimary);
  transform: translateY(-4px) scale(1.1);
}

.code-controls {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}

.code-controls > * {
  flex-grow: 1;
}

#code-input {
  width: 11.5rem;
  min-height: 52px;
  border: 1px solid var(--outline);
  border-radius: 16px;
  background: var(--background);
  color: inherit;
  font: inherit;
  font-size: 1.5rem;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.2em;
  text-align: center;
  outline-offset: -1px;
}

#code-input[aria-invalid='true'] {
  border-color: var(--error);
  outline-color: var(--error);
}

#code-error:not(:empty) {
  margin-top: 12px;
  color: var(--error);
  font-size: 0.875rem;
}
