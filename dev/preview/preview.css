:root {
  --stage: light-dark(#e4e7f1, #070912);
  --ground: light-dark(#f1f3f9, #0e1120);
  --card: light-dark(#ffffff, #1a1e31);
  --text: light-dark(#111827, #f3f4f6);
  --secondary-text: light-dark(#565e6e, #a9b0c2);
  --accent: light-dark(#4f46e5, #a5b4fc);
  --accent-tint: light-dark(#eef0ff, #282c52);
  --danger: light-dark(#b91c1c, #fca5a5);
  --divider: light-dark(#e3e6ef, #31374f);
}

body {
  margin: 0;
  background: var(--stage);
  color: var(--text);
  font:
    13px/1.35 Roboto,
    system-ui,
    sans-serif;
}

.preview {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 332px;
  height: 100vh;
}

.preview h2 {
  display: flex;
  justify-content: space-between;
  margin: 0 0 4px;
  color: var(--secondary-text);
  font-size: 12px;
  font-weight: 600;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.preview h2 span {
  color: var(--text);
  font-weight: 500;
  letter-spacing: 0;
  text-transform: none;
}

.stage {
  display: flex;
  flex-wrap: wrap;
  align-content: safe center;
  align-items: flex-start;
  justify-content: center;
  gap: 24px;
  padding: 18px 24px;
  overflow: auto;
}

/* What the device shows outside the app. */
.surfaces {
  display: flex;
  flex: 1 1 340px;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: 20px 24px;
  max-width: 700px;
}

.surfaces > div {
  display: grid;
  gap: 20px;
}

.companion-column {
  flex: 0 0 340px;
}

.reminder-column {
  flex: 1 1 180px;
}

.surface-toggle {
  display: flex;
  align-items: center;
  gap: 6px;
  height: 30px;
  cursor: pointer;
}

.surface-toggle input {
  margin: 0;
  accent-color: var(--accent);
}

.reminder-list {
  max-height: 38vh;
  margin-top: 8px;
  overflow-y: auto;
  border-radius: 16px;
  background: var(--card);
}

.reminder-list p {
  margin: 14px;
  color: var(--secondary-text);
}

.reminder {
  display: grid;
  gap: 2px;
  box-sizing: border-box;
  width: 100%;
  padding: 10px 14px;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: start;
  overflow-wrap: anywhere;
}

.reminder + .reminder {
  border-top: 1px solid var(--divider);
}

.reminder small {
  color: var(--secondary-text);
  font-size: 12px;
}

button.reminder:hover {
  background: var(--accent-tint);
  cursor: pointer;
}
