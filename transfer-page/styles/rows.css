#upload-list {
  margin-top: 16px;
  padding: 0;
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-top: 8px;
  padding: 12px;
  border-radius: 16px;
  background: var(--surface);
}

.row .tile {
  width: 44px;
  height: 44px;
  border-radius: 14px;
  font-size: 20px;
}

.row:not([data-status='done']) .tile {
  background: var(--surfaceContainer);
  color: var(--onSurface);
}

.row[data-status='failed'] .tile {
  background: var(--errorContainer);
  color: var(--error);
}

.row-body {
  flex: 1;
  min-width: 0;
}

.row-heading {
  display: flex;
  justify-content: space-between;
  gap: 12px;
  font-size: 0.875rem;
  font-weight: 600;
}

.row-name {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: pre;
}

.row-percentage,
.row-detail {
  font-variant-numeric: tabular-nums;
}

.row-detail {
  color: var(--onSurfaceVariant);
  font-size: 0.8125rem;
}

.row[data-status='failed'] .row-detail {
  color: var(--error);
}

.row button {
  flex: none;
  min-width: 4.75rem;
  min-height: 44px;
  background: none;
  color: var(--primary);
  font-size: 0.875rem;
}

.row button:hover,
.row button.tonal {
  background: var(--primaryContainer);
  color: var(--onPrimaryContainer);
}

progress {
  display: block;
  width: 100%;
  height: 6px;
  margin-top: 8px;
  overflow: hidden;
  border: 0;
  border-radius: 3px;
  background: var(--surfaceContainer);
  appearance: none;
}

progress::-webkit-progress-bar {
  background: none;
}

progress::-webkit-progress-value {
  border-radius: 3px;
  background: var(--primary);
}

progress::-moz-progress-bar {
  border-radius: 3px;
  background: var(--primary);
}

@media (max-width: 25rem) {
  .row {
    gap: 8px;
    padding-left: 16px;
  }

  .row .tile {
    display: none;
  }
}
