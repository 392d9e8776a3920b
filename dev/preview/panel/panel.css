.panel {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 16px;
  overflow-y: auto;
  border-left: 1px solid var(--divider);
  background: var(--card);
}

.panel header {
  display: flex;
  align-items: center;
  gap: 10px;
}

.panel h1 {
  flex: 1;
  margin: 0;
  font-size: 16px;
}

.panel section {
  display: grid;
  gap: 6px;
  padding-top: 12px;
  border-top: 1px solid var(--divider);
}

.panel :is(button, select) {
  height: 30px;
  padding: 0 6px;
  border: 0;
  border-radius: 8px;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.panel select {
  min-width: 0;
  background: var(--ground);
}

.panel button {
  font-weight: 500;
}

.panel button:hover:enabled {
  box-shadow: inset 0 0 0 1px var(--accent);
}

.panel button:disabled {
  opacity: 0.45;
  cursor: default;
}

.panel .reset {
  color: var(--danger);
}

.control {
  display: grid;
  grid-template-columns: 84px 1fr;
  align-items: center;
}

.control > span {
  color: var(--secondary-text);
}

.control button {
  flex: auto;
}

.control .actions {
  display: flex;
  gap: 4px;
}

.control .actions button {
  background: var(--accent-tint);
  color: var(--accent);
}

.control .segments {
  display: flex;
  border-radius: 8px;
  background: var(--ground);
}

.control .segments button {
  flex: 1;
}

.control .segments [aria-pressed='true'] {
  background: var(--accent);
  color: var(--card);
}
