/* The system's look, not Potli's. */
.cover {
  box-sizing: border-box;
  display: flex;
  flex-direction: column;
  width: 100%;
  max-width: none;
  max-height: none;
  padding: 0;
  border: 0;
  background: #202124;
  color: #fff;
  font: 14px/1.5 system-ui;
  text-align: center;
}

.cover::backdrop {
  background: #0009;
}

.cover button {
  min-height: 48px;
  border: 0;
  background: none;
  color: #a8c7fa;
  font: 600 16px system-ui;
  cursor: pointer;
}

.other-app {
  height: 100%;
}

.other-app iframe {
  flex: 1;
  border: 0;
  background: #fff;
}

.lock-prompt {
  gap: 8px;
  margin-bottom: 0;
  padding: 24px;
  border-radius: 28px 28px 0 0;
}

.lock-prompt :is(h2, p) {
  margin: 0;
}

.lock-prompt button:first-of-type {
  margin-top: 16px;
  border-radius: 24px;
  background: #a8c7fa;
  color: #062e6f;
}
