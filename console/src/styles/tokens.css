:root {
  --canvas: #faf3e1;
  --panel: #f7ebca;
  --well: #f5e7c6;
  --paper: #ffffff;
  --navy: #1a1a2e;
  --band: #2e2e2e;
  --quiet: #69645e;
  --link: #7a6020;
  --brass: #d4b06a;
  --dim: #9ca3af;
  --positive: #166f4e;
  --positive-ground: #d1fae5;
  --negative: #b91c1c;
  --negative-ground: #fee2e2;
  --caution: #a04a08;
  --caution-ground: #fef3c7;
  --scrim: rgb(26 26 46 / 60%);
  --tint: rgb(212 176 106 / 18%);
  --hairline: 1px solid rgb(212 176 106 / 40%);
  --focus: var(--navy);

  --radius-pill: 8px;
  --radius-field: 12px;
  --radius-card: 18px;
  --radius-sheet: 28px;

  --text-title: 1.75rem;
  --text-heading: 1.375rem;
  --text-large: 1rem;
  --text-body: 0.875rem;
  --text-small: 0.75rem;
}
