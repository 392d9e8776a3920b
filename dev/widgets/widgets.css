.widgets {
  display: grid;
  grid-template: 152px 152px / 152px 176px;
  gap: 12px;
  margin-top: 8px;
}

.widget {
  --gauge-size: 62px;
  display: flex;
  gap: 4px;
  padding: 14px;
  border: 0;
  border-radius: 22px;
  background: var(--card);
  color: var(--text);
  font: inherit;
  font-variant-numeric: tabular-nums;
  cursor: pointer;
}

.widget:active {
  opacity: 0.7;
}

.widget > span {
  flex: 1;
  align-self: stretch;
  min-width: 0;
}

.widget strong {
  font-size: 17px;
  line-height: 1.25;
}

.widget small {
  max-width: 100%;
  overflow: hidden;
  color: var(--secondary-text);
  font-size: 13px;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.widget .status-icon {
  width: 38px;
}

.widget[data-family='medium'] {
  grid-column: span 2;
}

/* The Lock Screen draws widgets in one colour. */
.widget[data-family='lockScreen'] {
  --gauge-size: 54px;
  --accent: #ffffff;
  --divider: rgba(255, 255, 255, 0.24);
  --secondary-text: #e0e3ff;
  padding: 10px;
  background: linear-gradient(150deg, #312e81, #0e1120);
  color: #ffffff;
}

.widget[data-family='lockScreen'] .status-icon path {
  fill: currentColor;
}

.widget-next,
.widget-column {
  display: flex;
  flex-direction: column;
}

.widget-next {
  text-align: start;
}

.widget-next strong {
  margin-top: auto;
  font-size: 24px;
}

.widget-column {
  align-items: center;
  justify-content: center;
}

.widget-column strong {
  margin-top: 8px;
}

.widget-row {
  display: grid;
  grid-template-columns: auto minmax(0, auto);
  place-content: center;
  column-gap: 8px;
  text-align: start;
}

.widget-row > :first-child {
  grid-row: span 2;
  align-self: center;
}

.widget-row .ring-gauge span {
  max-width: 36px;
  font-size: 12px;
  font-weight: 700;
  text-align: center;
}

.widget-row strong {
  display: -webkit-box;
  align-self: end;
  overflow: hidden;
  font-size: 14px;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.widget-row small {
  font-size: 12px;
  white-space: normal;
}
