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
  position: sticky;
  bottom: -12px;
  margin-block: auto -12px;
  padding: 12px 0 12px 4px;
  background: var(--surface);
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
  .sidebar-header .icon-button {
    display: none;
  }
}

@media (width < 900px) {
  .sidebar {
    gap: 2px;
    inset: 12px;
    width: auto;
  }
}

@media (width < 360px) {
  .tab-bar span {
    display: none;
  }
}
