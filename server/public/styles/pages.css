/* The outlet colours. */
.color-amber {
  --color: light-dark(#b5730d, #f6cd7e);
}

.color-berry {
  --color: light-dark(#c23b6b, #f7b1c9);
}

.color-clay {
  --color: light-dark(#c2552b, #f7b99c);
}

.color-forest {
  --color: light-dark(#12855f, #8ce0bc);
}

.color-ocean {
  --color: light-dark(#2a72bd, #a3cbf5);
}

.color-plum {
  --color: light-dark(#8b4ba0, #dbb4e8);
}

.color-slate {
  --color: light-dark(#5d7083, #bdcad6);
}

.color-teal {
  --color: light-dark(#11828f, #8fdce3);
}

.stats {
  display: grid;
  grid-template-columns: repeat(2, 1fr);
  gap: 16px;
}

.stats > * {
  display: grid;
  align-content: start;
}

.stats .display {
  font-size: clamp(1.75rem, 9.5vw, 3rem);
}

.stats a:hover .display {
  color: var(--primary);
}

.stats.compact .display {
  font-size: 2rem;
}

.all-clear {
  display: grid;
  flex: 1;
  place-content: center;
  justify-items: center;
  gap: 8px;
  text-align: center;
}

.failure {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  padding-top: 12px;
  border-top: 1px solid var(--border);
}

/* The page returns to the terminal that was updated, which on a phone can be below the notice. */
.page:has(.screening-card) > .banner {
  position: sticky;
  z-index: 1;
  top: 8px;
}

.card.screening-card {
  scroll-margin-top: 160px;
  padding: 6px;
  border-radius: var(--radius-hero);
}

.card.screening-card + .screening-card {
  scroll-margin-top: 52px;
}

.screening-card > form {
  padding: clamp(12px, 1.5vw, 20px);
}

.screening-card > .hero {
  gap: 12px;
  padding: clamp(16px, 1.5vw, 20px);
  border-radius: var(--radius-card);
}

.keypad {
  display: grid;
  grid-template-columns: repeat(5, 1fr);
  gap: 6px;
}

.keypad .chip {
  min-height: 52px;
  padding: 0;
  border-radius: var(--radius-control);
  font-family: var(--monospace);
  font-size: 1.125rem;
}

.keypad .chip:not(:has(:checked)) {
  border-color: transparent;
  background: light-dark(var(--background), var(--surface-muted));
  color: var(--text-primary);
}

.publish-row {
  display: grid;
  grid-template-columns: 1fr 1fr;
  align-items: start;
  gap: 8px;
}

.publish-row .field.half-width {
  flex-basis: 100%;
}

.publish-row > .button {
  margin-top: 24px;
}

.wait-change {
  display: flex;
  align-items: center;
  justify-content: space-evenly;
  padding-block: 16px;
}

.day-picker {
  display: flex;
  align-items: center;
  gap: 8px;
}

.day-picker .control {
  flex: 1;
}

.lookup-label {
  font-size: 1.375rem;
  font-weight: 700;
}

.search.lookup {
  width: 100%;
  min-height: 60px;
  padding: 0 7px 0 6px;
}

.search.lookup input {
  font-family: var(--monospace);
  font-size: clamp(1rem, 2vw, 1.25rem);
  font-weight: 600;
}

.search.lookup input::placeholder {
  font-weight: 400;
}

.reward {
  display: grid;
  justify-items: center;
  gap: 6px;
  padding-top: 8px;
  text-align: center;
}

.reward.is-void {
  --primary-container: var(--error-container);
  --on-primary-container: var(--error);
}

.reward.is-void h2 {
  color: var(--text-secondary);
  text-decoration: line-through;
}

.reward h2 {
  font-size: 1.75rem;
}

.reward .code {
  font-size: 1.125rem;
}

.credit {
  color: var(--primary);
}

@media (width >= 640px) {
  .stats {
    grid-template-columns: repeat(auto-fit, minmax(130px, 1fr));
  }
}
