.card {
  padding: clamp(16px, 2vw, 24px);
  border-radius: var(--radius-card);
  background: var(--surface);
  box-shadow: var(--card-shadow);
}

.card-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

/* Redefines the tokens, so that any component adapts when it is placed on a hero. */
.hero {
  --text-secondary: var(--on-hero-secondary);
  --primary: var(--hero-accent);
  --on-primary: var(--hero);
  --primary-container: rgb(111 227 180 / 14%);
  --on-primary-container: var(--hero-accent);
  position: relative;
  isolation: isolate;
  overflow: hidden;
  padding: clamp(20px, 2vw, 28px);
  border-radius: var(--radius-hero);
  background: var(--hero);
  color: var(--on-hero);
}

.hero::before {
  content: '';
  position: absolute;
  z-index: -1;
  top: 0;
  right: 0;
  width: 200px;
  height: 200px;
  border-bottom-left-radius: 100%;
  background: repeating-radial-gradient(
    circle at top right,
    transparent 0 38px,
    rgb(111 227 180 / 16%) 39px,
    transparent 40px
  );
  scale: var(--arc-size, 1);
  transform-origin: top right;
}

.tone-primary {
  background: var(--primary-container);
  color: var(--on-primary-container);
}

.tone-neutral {
  background: var(--surface-muted);
  color: var(--text-primary);
}

.hero .tone-neutral {
  background: rgb(255 255 255 / 16%);
  color: var(--on-hero);
}

.tone-info {
  background: var(--info-container);
  color: var(--info);
}

.tone-warning {
  background: var(--warning-container);
  color: var(--warning);
}

.tone-error {
  background: var(--error-container);
  color: var(--error);
}

.tag {
  display: inline-block;
  flex: none;
  padding: 4px 10px;
  border-radius: var(--radius-pill);
  font-size: 0.78125rem;
  font-weight: 600;
  white-space: nowrap;
}

.banner {
  display: flex;
  gap: 10px;
  padding: 14px 16px;
  border-radius: 16px;
  outline: 0;
}

.banner > :not(.icon) {
  min-width: 0;
}

.banner p {
  font-weight: 600;
}

.banner li {
  margin: 6px 0 0 18px;
}

.banner a {
  font-weight: 600;
  text-decoration: underline;
}

.row-text {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  min-width: 0;
}

.row-text > span {
  color: var(--text-secondary);
  font-size: 0.84375rem;
}

.avatar,
.icon-tile,
.illustration {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 50%;
  background: var(--primary-container);
  color: var(--on-primary-container);
  font-size: 0.84375rem;
  font-weight: 700;
}

.icon-tile {
  border-radius: var(--radius-control);
  background: color-mix(in srgb, var(--color) 16%, transparent);
  color: var(--color);
}

.illustration {
  width: 64px;
  height: 64px;
  margin: 10px;
  box-shadow: 0 0 0 10px color-mix(in srgb, var(--primary-container) 45%, transparent);
}

.illustration .icon {
  width: 30px;
  height: 30px;
}

.empty-state {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  justify-items: center;
  gap: 8px;
  padding: 40px 16px;
  text-align: center;
}

.empty-state h2 {
  font-size: 1.375rem;
}

.empty-state p {
  max-width: min(100%, 26em);
  margin-bottom: 8px;
  color: var(--text-secondary);
  text-wrap: balance;
}

.segments {
  display: flex;
  padding: 3px;
  border-radius: var(--radius-pill);
  background: var(--surface-muted);
}

.segments a {
  display: grid;
  flex: 1 1 auto;
  place-items: center;
  min-height: var(--touch-target);
  padding-inline: 20px;
  border-radius: inherit;
  color: var(--text-secondary);
  font-weight: 600;
}

.segments a[aria-current='true'] {
  background: var(--surface);
  color: var(--primary);
  box-shadow: var(--card-shadow);
}

.details > div {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 16px;
  padding-block: 10px;
  border-top: 1px solid var(--border);
}

.details > div:last-child {
  padding-bottom: 0;
}

.details dt {
  color: var(--text-secondary);
}

.details dd {
  flex-shrink: 0;
  max-width: 65%;
  font-weight: 600;
  text-align: right;
}

.details .total {
  font-size: 1.125rem;
  font-weight: 700;
}

.technical-detail {
  padding: 8px 12px;
  border-radius: 10px;
  background: var(--background);
  color: var(--text-secondary);
  font: 0.75rem/1.5 var(--monospace);
}

.dialog {
  width: min(460px, 100vw - 24px);
  padding: 24px;
  border: 0;
  border-radius: 30px;
  background: var(--surface);
  color: inherit;
  box-shadow: var(--floating-shadow);
}

::backdrop {
  background: rgb(0 0 0 / 50%);
}

/* A popover's backdrop lets clicks through to the page behind it. */
body:has(:popover-open) {
  pointer-events: none;
}

:popover-open {
  pointer-events: auto;
}

.dialog:popover-open {
  display: grid;
  gap: 16px;
}

.dialog h2 {
  margin-bottom: -8px;
  font-size: 1.375rem;
}

.dialog .button {
  flex: 1 0 auto;
}

.is-outdated::before {
  content: 'This has stopped updating and may be out of date. Reload the page.';
  position: static;
  width: auto;
  height: auto;
  padding: 10px 16px;
  border-radius: 16px;
  background: var(--warning-container);
  color: var(--warning);
  font-weight: 600;
}
