@font-face {
  font-family: Inter;
  src: url('/fonts/regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  src: url('/fonts/bold.ttf');
}

* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}
:root {
  color-scheme: light dark;
  accent-color: var(--link);
}
body {
  background: var(--canvas);
  color: var(--text);
  font:
    14px/1.45 Inter,
    sans-serif;
}
a {
  color: var(--link);
  font-weight: 700;
}
h2 {
  font-size: 17px;
}
pre {
  font: inherit;
  white-space: pre-wrap;
}
.hint {
  color: var(--muted);
}

header,
nav,
.line,
.choices {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}
header {
  padding: 14px 24px;
  background: var(--chrome);
  color: var(--onChrome);
}
h1 {
  flex: 1 0 auto;
  font-size: 20px;
}
h1 span {
  color: var(--onChromeMuted);
  font-weight: 400;
}
nav a {
  padding: 12px 16px;
  border-radius: 22px;
  color: var(--onChrome);
  text-decoration: none;
}

main {
  display: grid;
  gap: 16px;
  align-items: start;
  max-width: 1280px;
  margin: auto;
  padding: 20px 16px 80px;
}
@media (min-width: 900px) {
  main {
    grid-template-columns: 1fr 470px;
  }
}
.column,
section,
form,
li,
label {
  display: grid;
  gap: 12px;
}
.column {
  gap: 16px;
}
section,
form {
  padding: 18px;
  border-radius: 16px;
  background: var(--surface);
}

ul {
  padding: 0;
  list-style: none;
  overflow-wrap: anywhere;
}
ul:empty::before {
  content: attr(data-empty);
  color: var(--muted);
}
li {
  gap: 6px;
  padding: 10px 0;
  border-top: 1px solid var(--sunken);
}
li:last-child {
  padding-bottom: 0;
}
.line > :last-child {
  margin-left: auto;
}
.pages {
  display: flex;
  gap: 10px;
  overflow-x: auto;
}
.pages a {
  flex: none;
}
.pages img {
  display: block;
  width: 150px;
  border: 1px solid var(--outline);
  border-radius: 4px;
}

.chip {
  padding: 3px 10px;
  border-radius: 12px;
  background: var(--dangerBg);
  color: var(--danger);
  font-size: 12px;
  font-weight: 700;
}
.chip.delivered {
  background: var(--successBg);
  color: var(--success);
}
.chip.sending {
  background: var(--infoBg);
  color: var(--info);
}
.chip.busy,
.chip.no_answer {
  background: var(--warningBg);
  color: var(--warning);
}

label {
  gap: 4px;
  color: var(--muted);
}
.check {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 32px;
  color: var(--text);
}
.pair {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(170px, 1fr));
  gap: 12px;
}
input:not([type='checkbox'], [type='file']),
select,
button,
::file-selector-button {
  height: 44px;
  padding: 0 12px;
  border: 1px solid var(--outline);
  border-radius: 10px;
  background: var(--surface);
  color: var(--text);
  font: inherit;
}
[type='file'] {
  font: inherit;
}
button,
::file-selector-button {
  justify-self: start;
  padding: 0 16px;
  border-radius: 22px;
  font-weight: 700;
  cursor: pointer;
}
::file-selector-button {
  margin-right: 12px;
}
button:hover {
  background: var(--sunken);
}
.primary {
  border-color: var(--brand);
  background: var(--brand);
  color: var(--onBrand);
}
.primary:hover {
  background: var(--brandPressed);
}

output:not(:empty) {
  position: fixed;
  bottom: 20px;
  left: 50%;
  translate: -50%;
  width: max-content;
  max-width: 90vw;
  padding: 12px 20px;
  border-radius: 22px;
  background: var(--chrome);
  color: var(--onChrome);
}
