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
  border: 1px solid var(--border);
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

.hours-day {
  display: grid;
  grid-template-columns: 1fr 128px auto;
  align-items: start;
  gap: 8px;
  padding-block: 8px;
  border-top: 1px solid var(--border);
}

.hours-day:last-child {
  border-bottom: 1px solid var(--border);
}

.hours-day > label {
  font-weight: 600;
  line-height: var(--touch-target);
}

.hours-intervals,
.gate-ranges {
  display: grid;
  gap: 8px;
}

.hours-intervals {
  grid-area: 2 / 1 / auto / -1;
}

.hours-day:not(:has(option[value='open']:checked)) .hours-intervals {
  display: none;
}

.hours-interval {
  display: grid;
  grid-template-columns: 1fr auto 1fr auto;
  align-items: center;
  gap: 8px;
}

.hours-copy {
  grid-area: 1 / -2;
  color: var(--text-secondary);
}

.gate-range {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 120px)) 60px var(--touch-target);
  align-items: center;
  gap: 6px;
}

@media (scripting: none) {
  :is([data-add-row], [data-remove-row], [data-copy-day]).icon-button,
  .button[data-add-row] {
    display: none;
  }
}

@media (width >= 640px) {
  .field.half-width {
    flex: 0 1 calc(50% - 8px);
  }

  .hours-day {
    grid-template-columns: 100px 128px minmax(0, 280px) 1fr;
  }

  .hours-intervals {
    grid-area: 1 / 3;
  }

  .hours-copy {
    justify-self: end;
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
