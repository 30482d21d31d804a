@import "@xterm/xterm/css/xterm.css";
@import "../base.css";

body {
  touch-action: none;
  -webkit-tap-highlight-color: transparent;
  -webkit-touch-callout: none;
}

main {
  position: absolute;
  inset: 8px 2px 4px 12px;
}

.xterm {
  height: 100%;
}

.xterm .xterm-viewport {
  overflow: hidden;
  background-color: transparent;
}

.composition-preview {
  position: absolute;
  z-index: 1;
  color: var(--foreground);
  background: var(--background);
  font-family: "JetBrains Mono", monospace;
  text-decoration: underline;
  white-space: pre;
}

.selection-handle {
  position: fixed;
  z-index: 20;
  width: 44px;
  height: 44px;
}

.selection-handle::before {
  content: "";
  position: absolute;
  top: 3px;
  width: 18px;
  height: 18px;
  border-radius: 0 50% 50%;
  transform: rotate(45deg);
  background: var(--accent);
}

.selection-handle.start {
  margin-left: -34px;
}

.selection-handle.end {
  margin-left: -10px;
}

.selection-handle.start::before {
  right: 1px;
}

.selection-handle.end::before {
  left: 1px;
}
