button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

.button,
.chip {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 18px;
  border-radius: var(--radius-field);
  white-space: nowrap;
  text-decoration: none;
  cursor: pointer;
}

.button {
  border: 1.5px solid;
  background: none;
  color: var(--navy);
  font-weight: 700;
}

.button:hover {
  background: var(--tint);
}

.button:active,
.chip:active {
  opacity: 0.75;
}

.button.primary {
  --focus: var(--navy);
  border-color: var(--navy);
  background: var(--navy);
  color: var(--brass);
}

.button.primary:hover {
  background: var(--band);
}

.button.danger {
  color: var(--negative);
}

.button.quiet {
  border: 0;
}

td .button,
li .button {
  position: relative;
  min-height: 36px;
  padding: 0 12px;
  font-size: var(--text-small);
}

.button:disabled {
  opacity: 0.4;
  pointer-events: none;
}

.button[aria-disabled] {
  cursor: progress;
}

.button[aria-disabled] .icon {
  animation: spin 0.8s linear infinite;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

.chip {
  min-height: 40px;
  padding: 0 14px;
  background: var(--well);
  color: var(--navy);
}

.chip:hover {
  background: var(--brass);
}

.chip[aria-current='page'] {
  background: var(--navy);
  color: var(--paper);
}

.count {
  min-width: 22px;
  padding: 1px 6px;
  border-radius: var(--radius-pill);
  background: var(--paper);
  color: var(--navy);
  font-size: var(--text-small);
  font-weight: 700;
  text-align: center;
}

input,
select,
textarea {
  min-width: 0;
  min-height: 44px;
  padding: 10px 14px;
  border: 1px solid var(--link);
  border-radius: var(--radius-field);
  background: var(--paper);
}

:is(input, select, textarea):focus-visible {
  outline-offset: -1px;
}

::placeholder {
  color: var(--quiet);
}

textarea {
  resize: vertical;
}

[aria-invalid='true'] {
  --focus: var(--negative);
  border-color: var(--negative);
}

::file-selector-button {
  margin-right: 12px;
  padding: 6px 12px;
  border: 0;
  border-radius: var(--radius-pill);
  background: var(--well);
  color: inherit;
  font: inherit;
  font-weight: 500;
  cursor: pointer;
}

.field {
  display: grid;
  align-content: start;
  gap: 4px;
}

.field label {
  font-weight: 500;
}

.field small:empty {
  display: none;
}

.field .error {
  color: var(--negative);
}

.tick {
  grid-template-columns: auto 1fr;
  gap: 0 12px;
}

.tick input {
  grid-area: 1 / 1 / 3;
  width: 24px;
  min-height: 24px;
  height: 24px;
  margin: 0;
  accent-color: var(--navy);
}

.tick input:focus-visible {
  outline-offset: 2px;
}

.search {
  display: flex;
  gap: 8px;
}

.search input {
  width: min(360px, 45vw);
}
