.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}

.narrow {
  width: 100%;
  max-width: 600px;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 300px), 1fr));
  gap: 16px;
}

.split {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  align-items: start;
}

.actions,
.toolbar,
.filters,
.pagination {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.toolbar {
  justify-content: space-between;
  gap: 12px;
}

.pagination {
  justify-content: flex-end;
}

.page {
  display: flex;
  flex-direction: column;
  gap: 16px;
  max-width: 1180px;
  margin-inline: auto;
  padding: 32px 32px 48px;
}

.page-header {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 4px;
}

.page-title {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 2px;
  min-width: 0;
}

.page-header .page-title {
  flex: 1;
}

.skip-link:not(:focus) {
  translate: 0 -200%;
}

.skip-link {
  position: fixed;
  z-index: 3;
  top: 12px;
  left: 12px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
}

.brand > span {
  display: grid;
}

.brand strong {
  font-size: 1.25rem;
  font-weight: 700;
  line-height: 1.1;
}

.brand strong::after {
  content: '.' / '';
  color: var(--primary);
}

.sidebar {
  flex-direction: column;
  gap: 12px;
  inset: 12px auto 12px 12px;
  width: 248px;
  height: auto;
  margin: 0;
  padding: 16px 12px 12px;
  border: 0;
  border-radius: var(--radius-hero);
  background: var(--surface);
  color: inherit;
  box-shadow: var(--card-shadow);
}

.sidebar:popover-open {
  display: flex;
}

.sidebar::backdrop,
.dialog::backdrop {
  background: rgb(0 0 0 / 50%);
}

.sidebar-header {
  display: flex;
  justify-content: space-between;
  padding: 0 0 4px 6px;
}

.sidebar-group .metadata {
  padding: 0 12px 4px;
}

.sidebar-group a {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: var(--touch-target);
  padding-inline: 12px;
  border-radius: var(--radius-pill);
  font-weight: 600;
  color: var(--text-secondary);
}

.sidebar-group a:hover {
  background: var(--background);
  color: var(--text-primary);
}

.sidebar-group a[aria-current='page'],
.tab-bar a[aria-current='page'] {
  background: var(--primary);
  color: var(--on-primary);
}

.sidebar-account {
  display: flex;
  align-items: center;
  margin-top: auto;
  padding: 12px 0 0 4px;
  border-top: 1px solid var(--border);
}

.sidebar-account a {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 10px;
  min-width: 0;
  min-height: var(--touch-target);
}

.tab-bar {
  position: fixed;
  z-index: 2;
  bottom: max(12px, env(safe-area-inset-bottom));
  left: 50%;
  translate: -50%;
  display: flex;
  width: max-content;
  padding: 6px;
  border: 1px solid var(--border);
  border-radius: var(--radius-pill);
  background: var(--surface);
  box-shadow: var(--floating-shadow);
}

.tab-bar > * {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-width: clamp(44px, 13.5vw, 56px);
  height: 48px;
  padding: 0;
  border: 0;
  border-radius: inherit;
  background: none;
  color: var(--text-secondary);
  font-weight: 600;
}

.tab-bar a[aria-current='page'] {
  padding-inline: 14px;
}

.tab-bar a[aria-current='false'] span {
  display: none;
}

.centered-page {
  display: grid;
  grid-template-rows: auto 1fr;
  min-height: 100dvh;
  padding: 12px;
}

.centered-hero {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  gap: 32px;
}

.centered-tagline {
  max-width: 12em;
  font-size: clamp(1.5rem, 3.6vw, 3.25rem);
  font-weight: 700;
  line-height: 1.1;
  letter-spacing: -0.02em;
}

.centered-content {
  width: 100%;
  max-width: 420px;
  margin-inline: auto;
  padding: 28px 8px;
}

@media (width >= 900px) {
  body:has(.sidebar) {
    padding-left: 260px;
  }

  .sidebar {
    display: flex;
  }

  .sidebar-group a {
    min-height: 38px;
  }

  .tab-bar,
  .sidebar-header .icon-button,
  .narrow-only {
    display: none;
  }

  .centered-page {
    grid-template: auto / 1fr 1fr;
  }

  .centered-hero.hero {
    --arc-size: 2.6;
    padding: 40px;
  }

  .centered-content {
    align-self: center;
  }
}

@media (width >= 1200px) {
  .split {
    grid-template-columns: minmax(0, 1fr) 320px;
  }
}

@media (width < 900px) {
  h1 {
    font-size: 1.75rem;
  }

  .page {
    gap: 12px;
    padding: 20px 16px calc(96px + env(safe-area-inset-bottom));
  }

  .sidebar {
    inset: 12px;
    width: auto;
  }

  .toolbar > *,
  .filters > *,
  .actions > .large {
    flex-grow: 1;
  }

  .wide-only {
    display: none;
  }
}
