.button {
  display: inline-flex;
  flex-shrink: 0;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: var(--touch-target);
  padding: 8px 18px;
  border: 0;
  border-radius: var(--radius-pill);
  --fill: var(--primary);
  background: var(--fill);
  color: var(--on-primary);
  font-weight: 600;
}

.button.large {
  min-height: 50px;
  padding-inline: 24px;
  font-size: 1rem;
}

.button.tonal {
  --fill: var(--primary-container);
  color: var(--on-primary-container);
}

.button.secondary {
  --fill: var(--surface);
  color: var(--text-primary);
  box-shadow: inset 0 0 0 1px var(--border);
}

.button.destructive {
  --fill: var(--error);
  color: var(--surface);
}

.button.destructive-tonal {
  --fill: var(--error-container);
  color: var(--error);
}

.button:hover {
  background: color-mix(in srgb, var(--fill) 94%, var(--text-primary));
}

.button:active,
.icon-button:active,
.chip:active,
.tab-bar > :active {
  scale: 0.96;
}

.button[aria-busy='true']::before {
  content: '';
  width: 16px;
  height: 16px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: rotate 700ms linear infinite;
}

@keyframes rotate {
  to {
    rotate: 1turn;
  }
}

.icon-button {
  display: inline-grid;
  flex: none;
  place-items: center;
  width: var(--touch-target);
  height: var(--touch-target);
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: var(--surface);
}

.icon-button:hover {
  background: var(--surface-muted);
}

button:disabled {
  opacity: 0.4;
  cursor: default;
}
