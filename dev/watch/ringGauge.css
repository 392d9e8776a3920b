.ring-gauge {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--gauge-size);
  height: var(--gauge-size);
  font-size: calc(var(--gauge-size) * 0.42);
  line-height: 1;
}

.ring-gauge > * {
  grid-area: 1 / 1;
}

.ring-gauge svg {
  width: var(--gauge-size);
  rotate: -90deg;
}

.ring-gauge circle {
  cx: 50px;
  cy: 50px;
  r: 45px;
  fill: none;
  stroke-width: 10;
}

.ring-track {
  stroke: var(--divider);
}

.ring-ready {
  stroke: #35655c;
}

.ring-arc {
  stroke: var(--accent);
  stroke-linecap: round;
}
