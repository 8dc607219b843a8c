:root {
  --background: #070a08;
  --measure: #1b5fa8;
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: var(--background);
}

* {
  box-sizing: border-box;
  touch-action: none;
  user-select: none;
  -webkit-touch-callout: none;
  -webkit-tap-highlight-color: transparent;
}

#pages,
#measure {
  position: fixed;
  width: 100%;
  height: 100%;
}

#pages {
  cursor: grab;
}

#measure {
  overflow: hidden;
  pointer-events: none;
}

/* The script moves the origin of each part to its point on the screen. */
#measure > * {
  position: absolute;
  top: 0;
  left: 0;
}

#measure-line {
  height: 3px;
  margin-top: -1.5px;
  transform-origin: left;
  background: var(--measure);
}

/* A ring around a dot, in a touch target large enough for a gloved thumb. */
.handle {
  width: 56px;
  height: 56px;
  margin: -28px;
  background: radial-gradient(
    var(--measure) 1.5px,
    #ffffffc0 2px 8px,
    var(--measure) 8.5px 11px,
    transparent 11.5px
  );
  cursor: move;
  pointer-events: auto;
}

#measure-label {
  padding: 4px 16px;
  border-radius: 16px;
  background: var(--measure);
  color: white;
  font:
    700 16px/22px system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

#measure-label:empty {
  display: none;
}

#magnifier {
  width: 112px;
  height: 112px;
  margin: -56px;
  overflow: hidden;
  border-radius: 50%;
  background: var(--background);
  box-shadow:
    0 0 0 3px var(--measure),
    0 6px 20px #00000060;
}

#magnifier-canvas {
  width: 100%;
  height: 100%;
}

/* The crosshair. */
#magnifier::after {
  content: '';
  position: absolute;
  inset: 0;
  background:
    linear-gradient(var(--measure), var(--measure)) center / 32px 1px no-repeat,
    linear-gradient(var(--measure), var(--measure)) center / 1px 32px no-repeat;
}
