@font-face {
  font-family: 'Pretendard Std';
  font-weight: 45 920;
  font-display: swap;
  src: url('fonts/PretendardStdVariable.woff2') format('woff2');
}

:root {
  color-scheme: light dark;
  --background: #f3faf9;
  --card: #ffffff;
  --border: #e0ebec;
  --text: #0c2530;
  --secondary-text: #4a626c;
  --primary: #0b7a75;
  --primary-end: #0a6873;
  --on-primary: #ffffff;
  --primary-container: #dff6f2;
  --warning: #8a5200;
  --warning-container: #fff1d6;
  --shadow: rgb(12 37 48 / 10%);
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #08161f;
    --card: #112531;
    --border: #1f3946;
    --text: #eaf5f6;
    --secondary-text: #9db4bd;
    --primary: #5edcd0;
    --primary-end: #3cc4ba;
    --on-primary: #06262a;
    --primary-container: #143c42;
    --warning: #ffcb70;
    --warning-container: #3b2f17;
    --shadow: rgb(0 0 0 / 35%);
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: url('scene.svg') top center / 2400px 320px repeat-x var(--background);
  color: var(--text);
  font:
    500 0.9375rem/1.45 'Pretendard Std',
    system-ui,
    sans-serif;
}

header,
main,
footer {
  max-width: 30rem;
  margin-inline: auto;
}
header {
  display: flex;
  align-items: flex-start;
  gap: 8px;
  height: 266px;
  padding: 24px 24px 0;
  font-size: 1.25rem;
  font-weight: 800;
  line-height: 24px;
  letter-spacing: -0.02em;
}
main {
  padding-inline: 16px;
}
footer {
  padding: 20px 32px 40px;
  color: var(--secondary-text);
  font-size: 0.8125rem;
  text-align: center;
}

.card {
  display: grid;
  gap: 12px;
  padding: 24px 20px 20px;
  border: 1px solid var(--border);
  border-radius: 28px;
  background: var(--card);
  box-shadow: 0 12px 32px var(--shadow);
}
.card + .card {
  margin-top: 12px;
  gap: 4px;
  padding-top: 20px;
  border-radius: 24px;
  box-shadow: none;
}
.card p {
  color: var(--secondary-text);
}

h1 {
  font-size: 1.75rem;
  font-weight: 800;
  line-height: 1.15;
  letter-spacing: -0.025em;
  overflow-wrap: anywhere;
}
h2 {
  font-size: 1.0625rem;
  font-weight: 700;
}

.label {
  display: flex;
  align-items: center;
  gap: 6px;
  justify-self: start;
  padding: 5px 12px 5px 10px;
  border-radius: 16px;
  background: var(--primary-container);
  color: var(--primary);
  font-size: 0.8125rem;
  font-weight: 700;
}
.label svg {
  width: 15px;
  height: 15px;
}
.label.warning {
  background: var(--warning-container);
  color: var(--warning);
}
.card .date {
  margin-top: -6px;
  color: var(--text);
  font-size: 1.0625rem;
  font-weight: 700;
}
.date::first-letter {
  text-transform: uppercase;
}

.button {
  display: grid;
  place-items: center;
  min-height: 56px;
  margin-top: 8px;
  padding: 8px 20px;
  border-radius: 20px;
  background: linear-gradient(135deg, var(--primary), var(--primary-end));
  color: var(--on-primary);
  font-size: 1.0625rem;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}
.button:active,
.stores a:active {
  opacity: 0.8;
}
a:focus-visible {
  outline: 3px solid var(--text);
  outline-offset: 2px;
}

.routine {
  padding: 0;
  list-style: none;
}
.routine li {
  display: flex;
  align-items: center;
  gap: 12px;
  padding-block: 10px;
}
.routine li + li {
  border-top: 1px solid var(--border);
}
.routine li:last-child {
  padding-bottom: 0;
}
.routine svg {
  flex: none;
  width: 36px;
  height: 36px;
  padding: 9px;
  border-radius: 50%;
  background: var(--primary-container);
  color: var(--primary);
}
.routine strong {
  flex: 1;
  font-weight: 700;
}
.routine span {
  max-width: 50%;
  color: var(--secondary-text);
  font-variant-numeric: tabular-nums;
  text-align: end;
}

.stores {
  display: flex;
  gap: 8px;
  margin-top: 12px;
}
.stores a {
  display: grid;
  flex: 1;
  place-items: center;
  min-height: 48px;
  border-radius: 16px;
  background: var(--primary-container);
  color: var(--primary);
  font-weight: 700;
  text-decoration: none;
}
.stores:empty {
  display: none;
}
