:root {
  color-scheme: light dark;
  --background: light-dark(#f4f5f7, #101215);
  --surface: light-dark(#ffffff, #1a1d22);
  --border: light-dark(#d9dce1, #343942);
  --muted: light-dark(#5a616c, #a2a9b4);
  --accent: light-dark(#1d55c7, #8fb4ff);
  --error: light-dark(#b3261e, #ff9c94);
  font:
    14px/1.4 system-ui,
    sans-serif;
}
* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--background);
}
header {
  position: sticky;
  top: 0;
  display: flex;
  flex-wrap: wrap;
  gap: 8px 20px;
  align-items: center;
  padding: 12px 20px;
  background: var(--surface);
  border-bottom: 1px solid var(--border);
}
h1 {
  margin: 0;
  font-size: 18px;
}
h2 {
  margin: 0 0 8px;
  font-size: 14px;
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 520px), 1fr));
  gap: 0 16px;
  padding: 16px 20px;
}
section {
  margin-bottom: 12px;
  padding: 12px 16px;
  background: var(--surface);
  border: 1px solid var(--border);
  border-radius: 8px;
}
section > div {
  max-height: 380px;
  overflow: auto;
}
table {
  width: 100%;
  border-collapse: collapse;
  font-variant-numeric: tabular-nums;
}
th,
td {
  padding: 4px 12px 4px 0;
  text-align: left;
}
td {
  border-top: 1px solid var(--border);
}
th,
label,
p {
  margin: 0;
  color: var(--muted);
  font-size: 12px;
  font-weight: 400;
}
form {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: end;
  padding: 4px 0;
}
form label {
  display: grid;
  flex: 1 1 80px;
  gap: 2px;
}
form label:has(select) {
  flex-grow: 2;
}
form :is(input, select) {
  width: 100%;
}
form button {
  width: 148px;
  margin-left: auto;
}
input,
select,
button {
  height: 30px;
  padding: 0 8px;
  color: CanvasText;
  font:
    13px system-ui,
    sans-serif;
  background: var(--background);
  border: 1px solid var(--border);
  border-radius: 6px;
}
button {
  color: var(--accent);
  font-weight: 600;
  cursor: pointer;
}
button:hover {
  border-color: var(--accent);
}
output {
  color: var(--muted);
}
output.error {
  color: var(--error);
}
form:not(:has(label)) {
  display: inline-flex;
  margin-right: 8px;
}
form:not(:has(label)) button {
  width: auto;
}
select {
  text-overflow: ellipsis;
}
