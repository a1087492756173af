.card.table-card {
  overflow: hidden;
  padding: 0;
}

table {
  width: 100%;
  border-collapse: collapse;
}

thead th {
  color: var(--text-secondary);
  font: 0.75rem var(--monospace);
  text-align: left;
  text-transform: lowercase;
}

.list th {
  padding: 16px 12px 12px;
}

.list td {
  padding: 10px 12px;
}

.list tr > :first-child {
  padding-left: 20px;
}

.list tr > :last-child {
  padding-right: 20px;
  text-align: right;
}

/* The transform makes the row the containing block of its link's overlay, in Safari too. */
.list tbody tr {
  border-top: 1px solid var(--border);
  transform: translate(0);
}

.list tbody tr:is(:hover, :active) {
  background: color-mix(in srgb, var(--background) 55%, transparent);
}

.row-link {
  display: flex;
  align-items: center;
  gap: 12px;
  overflow-wrap: anywhere;
}

.row-link::after {
  content: '';
  position: absolute;
  inset: 0;
}

.row-time {
  flex: none;
  width: 52px;
  white-space: nowrap;
  font-size: 1rem;
}

.comparison {
  table-layout: fixed;
}

.comparison :is(th, td) {
  padding: 8px 12px 8px 0;
  text-align: left;
  vertical-align: top;
}

.comparison tbody tr {
  border-top: 1px solid var(--border);
}

.timeline {
  display: grid;
  gap: 16px;
  list-style: none;
}

.timeline li {
  padding-left: 12px;
  border-left: 2px solid var(--primary);
}

.changes {
  font-size: 0.84375rem;
}

.changes > div {
  margin-top: 4px;
}

.changes :is(dt, dd) {
  display: inline;
}

.changes :is(dt, del) {
  color: var(--text-secondary);
}

.changes dt::after {
  content: ':';
}

.audit-entry {
  display: flex;
  gap: 12px;
  padding: 14px 20px;
}

.audit-entry + .audit-entry {
  border-top: 1px solid var(--border);
}

.audit-entry .link {
  display: inline-block;
  max-width: 100%;
}

.audit-entry summary {
  width: fit-content;
  padding-block: 4px;
  font-size: 0.84375rem;
}

@media (width < 900px) {
  .audit-entry p > strong {
    display: block;
  }
}

@media (width >= 900px) {
  .list td:not(:first-child, .whole-line) {
    white-space: nowrap;
  }
}

/* Each row becomes two lines: the name and its tag, then the other cells. */
@media (width < 900px) {
  .list thead {
    display: none;
  }

  .list,
  .list tbody {
    display: block;
  }

  .list tbody tr {
    display: flex;
    flex-wrap: wrap;
    gap: 0 12px;
    padding: 12px 16px 12px 68px;
  }

  .list tbody tr::after {
    content: '';
    flex-basis: 100%;
    order: 1;
  }

  .list tbody tr:first-child {
    border-top: 0;
  }

  .list tbody tr > td {
    order: 2;
    padding: 2px 0 0;
    color: var(--text-secondary);
    font-size: 0.84375rem;
  }

  .list tbody tr > :first-child {
    flex: 1 1 0;
    order: 0;
    margin-left: -52px;
    padding: 0;
    color: inherit;
    font-size: inherit;
  }

  .list tbody tr > :last-child {
    order: 1;
    min-width: 60px;
    padding: 0;
  }

  .list tbody .whole-line {
    flex-basis: 100%;
  }

  .list td > .row-text {
    display: flex;
    flex-wrap: wrap;
    gap: 0 4px;
  }

  .row-time {
    width: 40px;
    font-size: 0.84375rem;
  }
}

@media (width < 360px) {
  .list tbody tr:has(.icon-tile) {
    padding-left: 16px;
  }

  .list tbody tr:has(.icon-tile) > :first-child {
    margin-left: 0;
  }

  .list .icon-tile {
    display: none;
  }
}
