import './Selection.css';

/** A column of tick boxes. `nameOf(row)` names each for a screen reader. */
export const selectionColumn = (selectedIds, onSelect, nameOf) => ({
  title: 'Select',
  cell: row => (
    <input
      type="checkbox"
      className="selects"
      aria-label={`Select ${nameOf(row)}`}
      checked={selectedIds.includes(row.id)}
      onChange={({ target }) =>
        onSelect(
          target.checked
            ? [...selectedIds, row.id]
            : selectedIds.filter(other => other !== row.id),
        )
      }
    />
  ),
});
