:root {
  --canvas: #faf3e1;
  --panel: #f7ebca;
  --navy: #1a1a2e;
  --band: #2e2e2e;
  --brass: #d4b06a;
  --quiet: #69645e;
  --hairline: #d4b06a66;
}

body {
  margin: 0;
  background: var(--canvas);
  color: var(--navy);
  font:
    14px/1.5 system-ui,
    sans-serif;
}

header,
nav {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 24px;
  align-items: center;
  justify-content: space-between;
}

header {
  padding: 16px 24px;
  border-radius: 0 0 18px 18px;
  background: var(--navy);
  color: white;
}

h1 {
  margin: 0;
  font-size: 22px;
}

a {
  color: var(--brass);
  font-weight: bold;
}

main {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(360px, 100%), 1fr));
  gap: 16px;
  max-width: 1360px;
  margin: auto;
  padding: 24px 24px 80px;
}

#live {
  display: contents;
}

section {
  overflow: hidden;
  border-radius: 18px;
  background: var(--panel);
}

section > div {
  padding: 0 16px 12px;
}

#live section > div {
  max-height: 300px;
  overflow: auto;
}

h2 {
  margin: 0;
  padding: 9px 16px;
  background: var(--band);
  color: var(--brass);
  font-size: 12px;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}

ul,
pre,
dd {
  margin: 0;
  padding: 0;
  font: inherit;
  white-space: normal;
  overflow-wrap: anywhere;
}

pre {
  white-space: pre-wrap;
}

li {
  padding: 10px 0;
  list-style: none;
}

li + li,
form {
  border-top: 1px solid var(--hairline);
}

li > b,
small {
  display: block;
}

p,
small,
dt,
label {
  color: var(--quiet);
}

dl {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 6px 16px;
}

form {
  margin-top: 12px;
  padding-top: 8px;
}

button,
input {
  margin: 4px 4px 0 0;
  padding: 6px 12px;
  border: 1px solid var(--hairline);
  border-radius: 12px;
  background: white;
  color: var(--navy);
  font: inherit;
}

input {
  width: 11ch;
}

button::first-letter {
  text-transform: uppercase;
}

button:hover,
button:disabled {
  background: var(--navy);
  color: var(--brass);
  cursor: pointer;
}

output:not(:empty) {
  position: fixed;
  bottom: 16px;
  left: 50%;
  padding: 12px 20px;
  border-radius: 18px;
  background: var(--navy);
  color: white;
  translate: -50%;
}
