.desktop {
  flex: 1;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: clamp(16px, 5vw, 64px);
  padding-inline: 16px;
  background: var(--surface);
  color: var(--text);
  font:
    14px/1.45 Inter_400Regular,
    system-ui,
    sans-serif;
}

.desktop iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 56px);
  padding-block: 14px;
  border: 1px solid var(--line);
  border-radius: 32px;
  background: var(--background);
}

.desktop aside {
  flex: 0 1 380px;
  max-height: 100vh;
  overflow-y: auto;
}

.desktop :is(h1, h2, a) {
  margin: 0;
  font-family: Inter_600SemiBold, system-ui, sans-serif;
  font-weight: normal;
}

.desktop h1 {
  font-size: 24px;
  letter-spacing: -0.5px;
}

.desktop h2 {
  font-size: 16px;
}

.desktop section {
  margin-block: 16px;
  padding-top: 16px;
  border-top: 1px solid var(--line);
}

.desktop :is(p, dt) {
  color: var(--muted);
}

.desktop :is(p, dl) {
  margin: 4px 0 0;
}

.desktop dl {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: baseline;
  gap: 4px 12px;
}

.desktop dd {
  margin: 0;
  font:
    12px/1.45 ui-monospace,
    monospace;
  overflow-wrap: anywhere;
  user-select: all;
  cursor: text;
}

.desktop a {
  color: var(--accent);
}
