.phone {
  flex: none;
  margin: 10px;
  contain: layout;
}

.phone-screen {
  position: relative;
  overflow: hidden;
  background: var(--ground);
  box-shadow:
    0 0 0 9px #14161f,
    0 0 0 10px #4a4f63,
    0 16px 40px 8px #11182733;
  transform-origin: top left;
}

.phone-screen iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

.status-bar {
  position: absolute;
  inset: 0 28px auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  font-size: 14px;
  font-weight: 600;
  pointer-events: none;
}

.home-bar {
  position: absolute;
  inset: auto 0 8px;
  width: 134px;
  height: 5px;
  margin: auto;
  border-radius: 3px;
  background: var(--text);
  pointer-events: none;
}

.launcher {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 8px;
  border: 0;
  background: linear-gradient(160deg, #1e1b4b, #0f3d3e);
  color: #ffffff;
  font: inherit;
  cursor: pointer;
}
