.sign-in {
  display: grid;
  place-items: center;
  min-height: 100vh;
  padding: 16px 0;
  background: var(--navy);
}

.sign-in .sheet {
  max-width: 420px;
  padding: 32px;
}

.sign-in .brand {
  gap: 12px;
  margin-bottom: 8px;
}
