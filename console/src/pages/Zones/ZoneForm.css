.ticks {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 12px;
  margin: 0;
  padding: 0;
  border: 0;
}

.ticks legend {
  margin-bottom: 4px;
  padding: 0;
  font-weight: 500;
}

.ticks label {
  display: flex;
  align-items: center;
  gap: 4px;
  font-size: var(--text-small);
}

.ticks input {
  width: 24px;
  min-height: 24px;
  margin: 0;
  accent-color: var(--navy);
}

.ticks .error {
  color: var(--negative);
}
