* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--canvas);
  color: var(--navy);
  font:
    var(--text-body) / 1.5 Poppins,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

h1,
h2,
p,
dl,
dd,
ol,
ul {
  margin: 0;
  padding: 0;
}

ol,
ul {
  list-style: none;
}

h1 {
  font-size: var(--text-title);
  line-height: 1.25;
  overflow-wrap: anywhere;
}

small,
time {
  color: var(--quiet);
  font-size: var(--text-small);
  font-weight: 400;
}

time {
  white-space: nowrap;
}

address {
  font-style: normal;
}

a {
  color: var(--link);
  font-weight: 500;
  text-underline-offset: 3px;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--focus);
  outline-offset: 2px;
}

h1:focus-visible {
  outline: none;
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: currentColor;
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 16px;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.stack > .row:empty {
  display: none;
}

.row.end {
  justify-content: end;
  margin-left: auto;
}

.row.centred {
  justify-content: center;
}

.row.links {
  gap: 8px 20px;
}

.typed {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
  unicode-bidi: plaintext;
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
  }
}
