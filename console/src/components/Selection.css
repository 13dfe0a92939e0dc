.batch {
  position: sticky;
  top: 0;
  z-index: 2;
  padding: 8px 12px;
  border-radius: var(--radius-card);
  background: var(--panel);
}

.batch > .end {
  flex: 1;
}

/* Above the link that covers its row. */
.selects {
  position: relative;
  z-index: 1;
  width: 24px;
  min-height: 24px;
  margin: 0;
  accent-color: var(--navy);
  cursor: pointer;
}
