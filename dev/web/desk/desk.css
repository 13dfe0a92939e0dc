.desk {
  display: flex;
  flex: 1;
  gap: clamp(16px, 4vw, 56px);
  align-items: center;
  justify-content: center;
  padding: 0 16px;
  overflow: auto;
  background: var(--well);
  color: var(--quiet);
  font:
    14px/1.5 Poppins-Regular,
    sans-serif;
}

.desk iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 32px);
  border: 0;
  outline: 8px solid var(--night);
  outline-offset: -1px;
  border-radius: 28px;
  background: var(--navy);
  box-shadow: 0 24px 60px -24px var(--scrim);
}

.desk aside {
  display: grid;
  gap: 16px;
  grid-auto-rows: max-content;
  width: 380px;
  max-height: calc(100vh - 32px);
  overflow: auto;
  scrollbar-width: thin;
}

.desk header {
  display: flex;
  gap: 16px;
  align-items: center;
}

.desk img {
  width: 64px;
  height: 64px;
}

.desk h1 {
  margin: 0;
  color: var(--navy);
  font: 22px Poppins-Bold;
}

.desk section {
  overflow: hidden;
  border-radius: 18px;
  background: var(--paper);
}

.desk h2 {
  margin: 0;
  padding: 9px 16px;
  background: var(--band);
  color: var(--brass);
  font: 12px/18px Poppins-Bold;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}

.desk p,
.desk form,
.desk dl {
  display: grid;
  gap: 8px;
  margin: 16px;
}

.desk output {
  color: var(--navy);
  font: 44px/1 Poppins-Bold;
  letter-spacing: 6px;
  user-select: all;
}

.desk dl div,
.desk nav {
  display: flex;
  flex-wrap: wrap;
  gap: 0 16px;
  justify-content: space-between;
}

.desk dd {
  margin: 0;
  color: var(--navy);
  font-family: Poppins-Medium;
}

.desk a,
.desk button {
  color: var(--link);
  font-family: Poppins-Bold;
}

.desk fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 0 8px;
  margin: 0;
  padding: 0;
  border: 0;
}

.desk label {
  color: var(--navy);
  font: 12px/24px Poppins-Medium;
  accent-color: var(--navy);
}

.desk button {
  padding: 0;
  border: 0;
  background: none;
  font-size: inherit;
  text-align: left;
  cursor: pointer;
}

.desk samp {
  overflow-wrap: anywhere;
}
