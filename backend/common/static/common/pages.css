@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('../fonts/Inter[opsz,wght].ttf');
}

:root {
  --text: #111111;
  --muted: #5f6672;
  --surface: #ffffff;
  --page: #f7f7f5;
  --card-border: #ebe9e4;
  --input-border: #d9d9d6;
  --error: #991b1b;
  --control-radius: 16px;
}

* {
  box-sizing: border-box;
}

body {
  display: flex;
  flex-direction: column;
  max-width: 460px;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 16px 20px 24px;
  background: var(--surface);
  color: var(--text);
  font:
    0.9375rem/1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 32px;
  font-size: 1.125rem;
  font-weight: 700;
}

main {
  flex: 1;
}

footer {
  margin-top: 32px;
  color: var(--muted);
  font-size: 0.8125rem;
  text-align: center;
}

footer a {
  display: inline-block;
  padding: 12px 0;
}

h1 {
  margin: 0 0 4px;
  font-size: 1.625rem;
  font-weight: 800;
  line-height: 1.2;
  letter-spacing: -0.02em;
}

h2 {
  margin: 0 0 8px;
  font-size: 1.0625rem;
}

a {
  color: inherit;
  text-underline-offset: 2px;
}

strong {
  color: var(--text);
  font-weight: 600;
}

:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

.lead {
  margin: 0 0 20px;
  color: var(--muted);
}

.field {
  margin-bottom: 16px;
}

label {
  display: block;
  margin-bottom: 6px;
  font-size: 0.875rem;
  font-weight: 600;
}

input {
  width: 100%;
  min-height: 56px;
  padding: 0 16px;
  border: 1px solid var(--input-border);
  border-radius: var(--control-radius);
  background: #f9fafb;
  color: inherit;
  font: inherit;
  /* Below 16px, iOS zooms the page when the field gets focus. */
  font-size: 1rem;
}

input:focus-visible {
  outline-offset: -1px;
}

input[aria-invalid='true'] {
  border: 2px solid var(--error);
  outline-color: var(--error);
}

.hint,
.errorlist {
  margin: 6px 0 0;
  padding: 0;
  color: var(--muted);
  font-size: 0.8125rem;
  list-style: none;
}

.errorlist {
  color: var(--error);
  font-weight: 600;
}

.alert {
  margin: 0 0 16px;
  padding: 12px 16px;
  border-radius: var(--control-radius);
  background: #fee2e2;
  color: var(--error);
  font-weight: 600;
}

.links {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0 16px;
  margin: -12px 0;
  font-size: 0.8125rem;
  font-weight: 600;
}

.links a {
  padding: 13px 0;
}

.button {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 56px;
  margin-top: 14px;
  padding: 8px 16px;
  border: 1px solid var(--text);
  border-radius: var(--control-radius);
  background: var(--text);
  color: var(--surface);
  font: inherit;
  font-size: 1rem;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.button.secondary {
  border-color: var(--input-border);
  background: var(--surface);
  color: var(--text);
}

.button:active {
  opacity: 0.8;
}

.result {
  margin-top: 10vh;
  text-align: center;
}

.result h1 {
  margin-bottom: 8px;
}

.icon-tile {
  width: 80px;
  height: 80px;
  margin: 0 auto 20px;
  border-radius: 24px;
  background: center / 40px no-repeat;
}

.icon-success {
  background-color: #dcfce7;
  background-image: url('success.svg');
}

.icon-warning {
  background-color: #fef3c7;
  background-image: url('warning.svg');
}

.icon-mail {
  background-color: #dbeafe;
  background-image: url('mail.svg');
}

.icon-arrow {
  background-color: #efeeea;
  background-image: url('arrow.svg');
}

.card {
  margin-bottom: 12px;
  padding: 16px;
  border: 1px solid var(--card-border);
  border-radius: 20px;
  background: var(--page);
}

.card p,
.card ul {
  margin: 8px 0 0;
}

.card ul {
  padding-left: 20px;
}
