.messages {
  display: grid;
  gap: 12px;
}

.messages li {
  display: grid;
  justify-items: start;
  gap: 4px;
}

.messages p {
  max-width: 85%;
  padding: 12px 16px;
  border-radius: var(--radius-card);
  border-bottom-left-radius: 4px;
  background: var(--panel);
}

.messages .support {
  justify-items: end;
}

.messages .support p {
  border-radius: var(--radius-card);
  border-bottom-right-radius: 4px;
  background: var(--navy);
  color: var(--paper);
}

.messages .event {
  justify-items: center;
}
