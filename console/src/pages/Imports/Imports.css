.column-name {
  display: block;
  width: max-content;
  max-width: 180px;
}

.picker {
  width: 200px;
}

.preview {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
