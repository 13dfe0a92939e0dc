.overview {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 1fr));
  gap: 16px;
}

.aside {
  color: var(--quiet);
  white-space: nowrap;
}

.rupees {
  white-space: nowrap;
}

.rupees span {
  font-size: max(0.6em, var(--text-small));
  font-weight: 500;
}

.panel {
  display: flex;
  flex-direction: column;
  padding: 14px 20px;
  border: var(--hairline);
  border-radius: var(--radius-card);
  background: var(--paper);
}

.panel > header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 24px;
  font-size: var(--text-large);
}

.panel h2 {
  font-size: inherit;
}

.panel .nothing {
  margin: auto;
  padding: 24px 16px;
  color: var(--quiet);
}

.headline h2 {
  color: var(--quiet);
  font-size: var(--text-body);
  font-weight: 500;
}

.headline strong {
  font-size: var(--text-title);
  line-height: 1.25;
}

.leading {
  border-color: var(--navy);
  background: var(--navy);
  color: var(--paper);
}

.leading h2 {
  color: var(--brass);
}

.leading small {
  color: var(--dim);
}

.charted {
  grid-column: span 2;
  min-height: 268px;
}

.across {
  grid-column: 1 / -1;
}

.across ul {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(220px, 1fr));
  column-gap: 32px;
  padding-bottom: 6px;
}

.share {
  display: grid;
  grid-template-columns: 1fr auto 44px;
  gap: 3px 4px;
  margin-top: 12px;
}

.share > :first-child {
  font-weight: 500;
}

.share b {
  text-align: right;
}

.share div {
  grid-column: 1 / -1;
  height: 6px;
  border-radius: 3px;
  background: var(--well);
}

.share div div {
  background: var(--navy);
}

.listing {
  padding: 0;
}

.listing > header {
  min-height: 40px;
  margin: -1px -1px 0;
  padding: 0 16px;
  border-radius: var(--radius-card) var(--radius-card) 0 0;
  background: var(--band);
  color: var(--paper);
  font-size: var(--text-small);
  font-weight: 500;
}

.listing h2 {
  color: var(--brass);
  letter-spacing: 0.04em;
  text-transform: uppercase;
}

.listing li {
  position: relative;
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 52px;
  margin: 0 16px;
}

.listing li:has(.waiting) {
  min-height: 44px;
}

.listing li + li {
  border-top: var(--hairline);
}

.listing li:hover .opens {
  text-decoration: underline;
}

.listing li > :is(.opens, .pictured) {
  flex: 1;
  min-width: 0;
}

.listing :is(li > .opens, .two-lines > div) {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.listing .picture {
  width: 36px;
  height: 36px;
}

.listing .waiting {
  min-width: 24px;
  font-size: var(--text-large);
  text-align: right;
}

@media (max-width: 1100px) {
  .overview {
    grid-template-columns: minmax(0, 1fr);
  }

  .charted {
    grid-column: auto;
  }
}
