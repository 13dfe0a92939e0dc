.frame {
  display: grid;
  grid-template-columns: 232px minmax(0, 1fr);
  min-height: 100vh;
}

.sidebar {
  --focus: var(--brass);
  background: var(--navy);
  color: var(--paper);
}

.sidebar > div {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 24px;
  height: 100vh;
  padding: 24px 16px;
}

.sidebar small {
  color: var(--dim);
}

.sidebar nav {
  margin: -4px;
  padding: 4px;
  overflow-y: auto;
  scrollbar-color: var(--quiet) transparent;
  scrollbar-width: thin;
}

.sidebar nav > div + div {
  margin-top: 6px;
  padding-top: 6px;
  border-top: 1px solid var(--tint);
}

.sidebar :is(a, .button) {
  display: flex;
  align-items: center;
  justify-content: start;
  gap: 12px;
  min-height: 44px;
  padding: 0 12px;
  border-radius: var(--radius-field);
  color: inherit;
  font-weight: 500;
  text-decoration: none;
}

/* An admin's whole menu then fits a laptop's screen. */
@media (pointer: fine) and (max-height: 1040px) {
  .sidebar > div {
    gap: 12px;
    padding-block: 16px 8px;
  }

  .sidebar :is(a, .button) {
    min-height: 36px;
  }
}

.sidebar a:hover {
  background: var(--tint);
}

.sidebar a[aria-current='page'] {
  background: var(--brass);
  color: var(--navy);
}

.sidebar .count {
  margin-left: auto;
}

.sidebar .account {
  display: flex;
  align-items: center;
  margin-top: auto;
  padding-top: 12px;
  border-top: var(--hairline);
}

.sidebar .two-lines {
  flex: 1;
  padding-left: 12px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  line-height: 1.2;
}

.brand strong {
  display: block;
  font-size: var(--text-heading);
}

.page {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 20px;
  max-width: 1360px;
  margin: 0 auto;
  padding: 28px 32px 80px;
}

.page > header {
  gap: 12px;
  min-height: 44px;
}

/* A long title wraps beside the back button and the actions, and does not push them aside. */
.page-title {
  display: flex;
  flex: 1 1 240px;
  align-items: center;
  gap: 12px;
}

.back {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border: var(--hairline);
  border-radius: 50%;
  background: var(--paper);
  color: var(--navy);
}

.split {
  display: grid;
  grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
  align-items: start;
  gap: 16px;
}

.pair {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 16px;
}

.card {
  border: var(--hairline);
  border-radius: var(--radius-card);
  background: var(--paper);
}

.card > header {
  --focus: var(--brass);
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  margin: -1px -1px 0;
  padding: 8px 16px;
  border-radius: var(--radius-card) var(--radius-card) 0 0;
  background: var(--band);
  color: var(--paper);
  font-size: var(--text-small);
  font-weight: 500;
}

.card > header :is(h2, .icon) {
  color: var(--brass);
}

.card > header h2 {
  flex: 1;
  font-size: inherit;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.card > header a {
  color: inherit;
}

.card > .stack {
  padding: 16px;
}

dialog,
.sheet {
  width: min(500px, 100vw - 32px);
  padding: 28px;
  border: 0;
  border-radius: var(--radius-sheet);
  background: var(--canvas);
  color: var(--navy);
}

dialog h2 {
  margin-bottom: 12px;
  font-size: var(--text-heading);
  line-height: 1.3;
}

dialog::backdrop {
  background: var(--scrim);
}

@media (max-width: 1100px) {
  .split {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media (max-width: 800px) {
  .frame {
    display: block;
  }

  .sidebar > div {
    height: auto;
  }

  .sidebar nav > div {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(160px, 1fr));
  }

  .page {
    padding-inline: 16px;
  }
}
