:root {
  color-scheme: light dark;
  --primary: light-dark(#0077b6, #48cae4);
  --on-primary: light-dark(#fff, #000);
  --band: light-dark(#d32f2f, #9a1515);
  --surface: light-dark(#fff, #1e1e1e);
  --muted: light-dark(#4f5b63, #b4bec5);
  --line: light-dark(#dde3e8, #363b3f);
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: light-dark(#f4f7f9, #121212);
  color: light-dark(#171c20, #e6eaed);
  font:
    16px/1.5 system-ui,
    sans-serif;
}
header {
  background: var(--band);
  clip-path: polygon(0 0, 100% 0, 100% calc(100% - 56px), 0 100%);
  color: #fff;
  padding: 32px 0 104px;
}
header > div,
main {
  margin: 0 auto;
  max-width: 1120px;
  padding: 0 16px;
}
h1 {
  font-size: 44px;
  line-height: 1.15;
}
h2 {
  font-size: 18px;
  margin: 24px 0 12px;
}
small {
  color: var(--muted);
  display: block;
  font-size: 14px;
  font-weight: 400;
  overflow-wrap: anywhere;
}
h2 small {
  display: inline;
  margin-left: 4px;
}
code {
  font:
    700 1em ui-monospace,
    monospace;
  letter-spacing: 0.06em;
}
.eyebrow {
  font-size: 13px;
  font-weight: 600;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
main {
  column-gap: 24px;
  display: grid;
  margin-top: -80px;
  padding-bottom: 48px;
  position: relative;
}
@media (width >= 900px) {
  main {
    grid-template-columns: 1fr 347px;
  }
}
.card {
  background: var(--surface);
  border-radius: 12px;
  box-shadow: 0 1px 3px #0003;
  padding: 16px;
}
.steps,
.people {
  display: grid;
  gap: 12px;
  grid-template-columns: repeat(auto-fill, minmax(280px, 1fr));
  padding: 0;
}
.steps,
#stopped {
  grid-column: 1 / -1;
}
#stopped {
  margin-top: 12px;
  outline: 2px solid var(--band);
}
.steps li {
  color: var(--muted);
  font-size: 15px;
  list-style: none;
  padding-left: 60px;
  position: relative;
}
.steps li::before {
  background: var(--primary);
  border-radius: 50%;
  color: var(--on-primary);
  content: counter(list-item);
  font-weight: 700;
  left: 16px;
  line-height: 32px;
  position: absolute;
  text-align: center;
  width: 32px;
}
.steps strong {
  color: CanvasText;
  display: block;
  font-size: 16px;
}
.person,
#mails li {
  align-items: center;
  color: inherit;
  display: flex;
  gap: 12px;
  text-decoration: none;
}
.person {
  padding: 12px 16px;
}
.person:hover,
a:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 1px;
}
.avatar {
  background: #546e7a;
  border-radius: 50%;
  color: #fff;
  flex: 0 0 48px;
  font-weight: 700;
  line-height: 48px;
  text-align: center;
}
[data-kind='admin'] .avatar {
  background: #0077b6;
}
[data-kind='responder'] .avatar {
  background: #2e7d32;
}
.open {
  color: var(--primary);
  font-weight: 600;
  line-height: 48px;
  margin-left: auto;
  text-decoration: none;
  white-space: nowrap;
}
.button {
  background: var(--primary);
  border-radius: 24px;
  color: var(--on-primary);
  display: block;
  font-weight: 600;
  margin-top: 12px;
  padding: 12px;
  text-align: center;
  text-decoration: none;
}
#mails {
  padding: 0;
}
#mails li + li {
  border-top: 1px solid var(--line);
  margin-top: 8px;
  padding-top: 8px;
}
.empty {
  color: var(--muted);
}
#mails:not(:empty) + .empty {
  display: none;
}
