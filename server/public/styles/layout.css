.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}

.narrow,
.page:has(> .narrow) > .banner {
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

  .toolbar > *,
  .filters > *,
  .actions > .large {
    flex-grow: 1;
  }

  .wide-only {
    display: none;
  }
}
