.variant-fields {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(96px, 1fr));
  align-items: start;
  gap: 12px;
}

.variant-fields .button {
  margin-top: 24px;
}
