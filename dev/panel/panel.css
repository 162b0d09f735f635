:root {
  color-scheme: light dark;
  --ground: light-dark(#eef3f5, #08161c);
  --surface: light-dark(#fff, #10252e);
  --line: light-dark(#d5e0e4, #28434e);
  --muted: light-dark(#4c646e, #9db4bd);
  --accent: light-dark(#00617a, #6fd0e6);
  font:
    15px/1.5 system-ui,
    sans-serif;
}
* {
  box-sizing: border-box;
}
body {
  max-width: 1400px;
  margin: auto;
  padding: 24px 16px;
  background: var(--ground);
}
h1,
h2,
p {
  margin: 0;
}
h2 {
  font-size: 18px;
}
p,
th {
  color: var(--muted);
}
a {
  color: var(--accent);
}
main {
  columns: 400px;
  gap: 16px;
  margin-top: 24px;
}
section {
  display: grid;
  grid-template-columns: 100%;
  gap: 12px;
  margin-bottom: 16px;
  padding: 20px;
  border-radius: 8px;
  background: var(--surface);
  break-inside: avoid;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 6px 12px 6px 0;
  border-top: 1px solid var(--line);
  text-align: left;
  vertical-align: top;
}
th {
  font-weight: 400;
  white-space: nowrap;
}
form {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 12px;
}
label {
  display: grid;
  flex: 1 1 100px;
  gap: 4px;
  font-size: 13px;
  font-weight: 600;
}
label.wide,
output {
  flex-basis: 100%;
}
input,
select,
textarea,
button {
  min-height: 40px;
  padding: 6px 12px;
  border: 1px solid var(--muted);
  border-radius: 6px;
  font:
    15px system-ui,
    sans-serif;
}
input,
select,
textarea {
  width: 100%;
  background: var(--surface);
}
textarea {
  font-family: ui-monospace, monospace;
}
button {
  padding-inline: 18px;
  border-color: var(--accent);
  border-radius: 20px;
  background: var(--accent);
  color: var(--surface);
  font-weight: 600;
  cursor: pointer;
}
button.quiet {
  background: none;
  color: var(--accent);
}
.error {
  color: light-dark(#b3261e, #ffaaa0);
}
