.gallery {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}

.gallery li {
  display: grid;
  gap: 4px;
  padding: 8px;
  border-radius: var(--radius-card);
  background: var(--paper);
}

.gallery .picture {
  width: 128px;
  height: 128px;
}

.gallery .arrows {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  width: 128px;
}

.gallery .arrows :disabled {
  visibility: hidden;
}
