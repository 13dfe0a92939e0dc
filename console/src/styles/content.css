.table {
  overflow-x: auto;
  border: var(--hairline);
  border-radius: var(--radius-card);
  background: var(--paper);
}

table {
  width: 100%;
  border-collapse: collapse;
}

th,
td {
  padding: 12px 16px;
  text-align: left;
}

th {
  background: var(--band);
  color: var(--brass);
  font-size: var(--text-small);
  letter-spacing: 0.06em;
  text-transform: uppercase;
  white-space: nowrap;
}

:is(th, td).end {
  text-align: right;
  white-space: nowrap;
}

tbody tr {
  position: relative;
  border-top: var(--hairline);
}

tbody tr:has(.opens):hover {
  background: var(--tint);
}

.card .table {
  border-radius: var(--radius-field);
}

.card th {
  padding-block: 8px;
  background: none;
  color: var(--quiet);
  font-weight: 500;
}

.opens {
  color: inherit;
  text-decoration: none;
}

.opens::after {
  content: '';
  position: absolute;
  inset: 0;
}

/* Above the link that covers its row. */
td .button {
  position: relative;
}

.two-lines {
  min-width: 96px;
  font-weight: 500;
  overflow-wrap: anywhere;
}

td:not(.end) > .two-lines {
  min-width: 120px;
  max-width: 36ch;
}

.two-lines small {
  display: block;
}

td .pictured .two-lines {
  min-width: 240px;
}

.clamped {
  display: -webkit-box;
  max-width: 60ch;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.pictured {
  display: flex;
  align-items: center;
  gap: 12px;
}

.picture {
  display: grid;
  flex: none;
  place-items: center;
  width: 48px;
  height: 48px;
  border-radius: var(--radius-field);
  background: var(--canvas);
  color: var(--link);
  object-fit: contain;
}

.pill {
  padding: 2px 10px;
  border: 1px solid color-mix(in srgb, currentColor 20%, transparent);
  border-radius: var(--radius-pill);
  font-size: var(--text-small);
  font-weight: 500;
  white-space: nowrap;
}

.neutral {
  background: var(--well);
  color: var(--navy);
}

.positive {
  background: var(--positive-ground);
  color: var(--positive);
}

.negative {
  background: var(--negative-ground);
  color: var(--negative);
}

.caution {
  background: var(--caution-ground);
  color: var(--caution);
}

.notice {
  display: flex;
  gap: 12px;
  padding: 12px 16px;
  border: 1px solid;
  border-radius: var(--radius-field);
  overflow-wrap: anywhere;
}

.facts {
  display: grid;
  gap: 8px;
}

.facts div {
  display: flex;
  justify-content: space-between;
  gap: 24px;
}

.facts dt {
  flex: none;
  max-width: 60%;
  color: var(--quiet);
}

.facts dd {
  font-weight: 500;
  text-align: right;
  overflow-wrap: anywhere;
}

.timeline li {
  position: relative;
  display: flex;
  justify-content: space-between;
  gap: 16px;
  margin-left: 6px;
  padding: 0 0 16px 20px;
}

.timeline li:last-child {
  padding-bottom: 0;
}

.timeline li::before,
.timeline li:not(:last-child)::after {
  content: '';
  position: absolute;
  background: var(--brass);
}

.timeline li::before {
  top: 4px;
  left: -5px;
  width: 12px;
  height: 12px;
  border-radius: 50%;
}

.timeline li::after {
  inset: 16px auto -4px 0;
  width: 2px;
}

.timeline li:last-child::before {
  background: var(--navy);
  box-shadow: 0 0 0 3px var(--brass);
}

.empty {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 64px 16px;
  text-align: center;
}

.empty > .icon {
  width: 96px;
  height: 96px;
  margin-bottom: 8px;
  padding: 26px;
  border-radius: 50%;
  background: var(--well);
  color: var(--link);
}

.empty strong {
  font-size: var(--text-heading);
}

.empty p {
  max-width: 48ch;
  margin-bottom: 8px;
  color: var(--quiet);
}

.skeleton div {
  height: 64px;
  border-radius: var(--radius-card);
  background: var(--well);
  animation: pulse 1s infinite alternate;
}

@keyframes pulse {
  to {
    opacity: 0.45;
  }
}

.toast {
  position: fixed;
  right: 32px;
  bottom: 24px;
  display: flex;
  gap: 12px;
  padding: 14px 20px;
  border-radius: var(--radius-card);
  background: var(--navy);
  color: var(--paper);
  font-weight: 500;
  pointer-events: none;
}

.toast .icon {
  color: var(--brass);
}

.rows li {
  position: relative;
  display: flex;
  align-items: center;
  gap: 12px;
}

.rows li + li {
  margin-top: 12px;
  padding-top: 12px;
  border-top: var(--hairline);
}

.rows li > :first-child {
  flex: 1;
}

.rows li:hover .opens {
  text-decoration: underline;
}

.rows b {
  white-space: nowrap;
}
