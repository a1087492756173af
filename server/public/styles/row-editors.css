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
