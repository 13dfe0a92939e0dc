* {
  box-sizing: border-box;
}
body {
  margin: 0;
  min-height: 100vh;
  display: flex;
  flex-direction: column;
  background: #f3f6fa;
  color: #12263f;
  font:
    15px/1.4 system-ui,
    sans-serif;
}
header {
  padding: 14px 16px;
  background: #123c69;
  color: #fff;
}
header div {
  display: flex;
  justify-content: space-between;
  gap: 16px;
}
header div + div {
  margin-top: 8px;
}
header span {
  overflow-wrap: anywhere;
}
main,
form {
  flex: 1;
  display: flex;
  flex-direction: column;
  gap: 12px;
}
main {
  width: 100%;
  max-width: 480px;
  margin: 0 auto;
  padding: 16px;
}
h1 {
  margin: 4px 0;
  font-size: 18px;
  text-align: center;
}
label {
  display: grid;
  gap: 4px;
  font-size: 13px;
}
input,
select {
  width: 100%;
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid #7a8ca3;
  border-radius: 8px;
  background: #fff;
  font: inherit;
  font-size: 16px;
}
button {
  min-height: 52px;
  border: 0;
  border-radius: 8px;
  background: #123c69;
  color: #fff;
  font: inherit;
  font-size: 16px;
  font-weight: 600;
  cursor: pointer;
}
button:active {
  opacity: 0.7;
}
.pair {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}
.consent {
  display: flex;
  align-items: center;
  gap: 10px;
  font-size: 14px;
}
.consent input {
  width: 22px;
  flex: none;
}
.pin {
  border-width: 0 0 2px;
  border-radius: 0;
  width: 200px;
  margin: 0 auto;
  background: none;
  font-size: 28px;
  letter-spacing: 14px;
  text-align: center;
  outline: none;
}
.pad {
  margin-top: auto;
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 8px;
}
.pad button[type='button'] {
  background: #fff;
  color: inherit;
  font-size: 22px;
  font-weight: 400;
}
.hint {
  margin: 0;
  color: #4a5d75;
  font-size: 13px;
  text-align: center;
}
[role='alert'] {
  margin: 0;
  color: #b3261e;
  text-align: center;
}
