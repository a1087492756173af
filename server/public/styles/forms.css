.fields {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
}

.field {
  flex: 1 1 100%;
  min-width: 0;
}

.field > label,
.field legend {
  margin-bottom: 6px;
  font-size: 0.84375rem;
  font-weight: 600;
}

.field > label[for] {
  display: block;
}

.field > p:not(:empty) {
  margin-top: 6px;
}

.field-error {
  display: flex;
  grid-column: 1 / -1;
  gap: 4px;
  color: var(--error);
  font-size: 0.84375rem;
  font-weight: 600;
}

.field-error .icon {
  width: 18px;
  height: 18px;
}

.control,
.search {
  position: relative;
  display: flex;
  align-items: center;
  min-width: 0;
  min-height: 48px;
  border: 1px solid var(--border-strong);
  border-radius: var(--radius-control);
  background: var(--surface);
  color: var(--text-primary);
}

/* Below 16 pixels, iOS zooms in on focus. */
:is(.control, .search) :is(input, select, textarea) {
  flex: 1;
  align-self: stretch;
  width: 100%;
  min-width: 0;
  padding: 10px 14px;
  border: 0;
  border-radius: inherit;
  outline: 0;
  background: var(--surface);
  font-size: 1rem;
}

::placeholder {
  color: light-dark(#66726c, #93a099);
  opacity: 1;
}

.control textarea {
  resize: vertical;
}

.control select {
  padding-right: 36px;
  appearance: none;
  cursor: pointer;
  text-overflow: ellipsis;
}

.control select + .icon {
  position: absolute;
  right: 10px;
  pointer-events: none;
}

.control > .metadata {
  padding-right: 14px;
}

.control.compact {
  min-height: var(--touch-target);
}

.control.compact input {
  padding: 8px 2px;
  font-family: var(--monospace);
  text-align: center;
}

.control.pill,
.search {
  border-color: var(--border);
  border-radius: var(--radius-pill);
}

.control:focus-within,
.search:has(input:focus) {
  border-color: var(--primary);
  box-shadow: 0 0 0 1px var(--primary);
}

.control:has([aria-invalid='true']) {
  border-color: var(--error);
  box-shadow: 0 0 0 1px var(--error);
}

.search {
  width: min(100%, 440px);
  min-height: 52px;
  padding: 0 3px 0 16px;
}

.search > .icon {
  margin-right: -6px;
  color: var(--text-secondary);
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.chip {
  position: relative;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: var(--touch-target);
  padding-inline: 16px;
  border: 1px solid color-mix(in srgb, var(--border-strong) 45%, transparent);
  border-radius: var(--radius-pill);
  color: var(--text-secondary);
  font-weight: 600;
}

.chip input {
  position: absolute;
  inset: -1px;
  width: auto;
  height: auto;
  margin: 0;
  border-radius: inherit;
  appearance: none;
  cursor: pointer;
}

.chip:hover {
  background: var(--background);
}

.chip:has(:checked) {
  border-color: var(--primary);
  background: var(--primary-container);
  color: var(--on-primary-container);
  box-shadow: inset 0 0 0 1px var(--primary);
}

.swatch {
  width: 18px;
  height: 18px;
  border-radius: 50%;
  background: var(--color);
}

.switch {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  min-height: var(--touch-target);
  cursor: pointer;
}

.field > .switch {
  margin: 0;
  font-size: inherit;
  font-weight: 400;
}

.switch input {
  flex: none;
  width: 48px;
  height: 28px;
  margin: 0;
  padding: 3px;
  border-radius: var(--radius-pill);
  background: var(--border-strong);
  appearance: none;
  cursor: inherit;
}

.switch input::before {
  content: '';
  display: block;
  width: 22px;
  height: 22px;
  border-radius: 50%;
  background: var(--surface);
}

.switch input:checked {
  background: var(--primary);
}

.switch input:checked::before {
  translate: 20px;
}

@media (width >= 640px) {
  .field.half-width {
    flex: 0 1 calc(50% - 8px);
  }
}

@media (width >= 900px) {
  .save-bar {
    position: sticky;
    bottom: 0;
    margin-block: -12px;
    padding-block: 12px;
    background: var(--background);
  }
}
