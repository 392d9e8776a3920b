.watch {
  display: flex;
  align-items: center;
  gap: 16px;
  height: 254px;
  margin-top: 8px;
}

.watch button {
  flex: none;
  border: 0;
  font: inherit;
  font-weight: 500;
  cursor: pointer;
}

.watch button:active {
  opacity: 0.7;
}

.watch :is(h3, p) {
  margin: 0;
}

.watch-face {
  flex: none;
  width: 208px;
  height: 100%;
  overflow: hidden;
  border-radius: 46px;
  background: #000000;
  box-shadow: 0 0 0 1px var(--divider) inset;
  color: var(--text);
  color-scheme: dark;
  overflow-wrap: anywhere;
}

.watch-list,
.watch-page {
  display: flex;
  flex-direction: column;
  gap: 5px;
  box-sizing: border-box;
  height: 100%;
  padding: 14px 12px;
  overflow-y: auto;
  scrollbar-width: none;
}

.watch-list h3 {
  padding: 0 12px;
  color: var(--accent);
  font-size: 15px;
}

.watch-list button {
  --gauge-size: 38px;
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 8px;
  border-radius: 14px;
  background: var(--card);
  color: var(--text);
  text-align: start;
}

.watch-list .status-icon {
  flex: none;
  width: 14px;
}

.watch-row-text {
  display: grid;
  flex: 1;
  color: var(--accent);
  font-weight: 400;
}

.watch-row-text strong {
  color: var(--text);
  font-size: 15px;
  font-weight: 500;
  line-height: 1.2;
}

.watch-ready {
  color: #6ee7b7;
}

.watch-page {
  --gauge-size: 62px;
  align-items: center;
  justify-content: safe center;
  text-align: center;
}

.watch-page .status-icon {
  flex: none;
  width: 50px;
}

.watch-page h3 {
  font-size: 18px;
  line-height: 1.25;
}

.watch-page p {
  padding-bottom: 3px;
  color: var(--secondary-text);
  font-size: 14px;
  line-height: 1.2;
}

.watch-page .watch-warning {
  color: #fcd34d;
}

.watch-page button {
  width: 100%;
  height: 36px;
  border-radius: 18px;
  background: var(--accent-tint);
  color: var(--accent);
  font-size: 14px;
}

.watch-page .watch-primary {
  background: var(--accent);
  color: #1e1b4b;
}

.watch-controls {
  display: grid;
  gap: 8px;
  white-space: nowrap;
}

.watch-controls button {
  height: 30px;
  border-radius: 8px;
  background: var(--card);
  color: var(--accent);
}

.watch-controls p {
  color: var(--secondary-text);
  text-align: center;
}
