.picker {
  width: 220px;
}

.preview {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
