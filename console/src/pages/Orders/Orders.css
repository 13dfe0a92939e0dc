.units .field {
  grid-template-columns: 1fr 72px;
  gap: 0 16px;
}

.units label {
  overflow-wrap: anywhere;
}

.units input {
  grid-area: 1 / 2 / 3;
  align-self: center;
  text-align: right;
}
