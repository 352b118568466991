* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 30rem;
  margin: 0 auto;
  padding: 0 20px 24px;
  background: #f7f7f5;
  color: #111111;
  font:
    1rem/1.35 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 10px 0;
  font-size: 1.125rem;
  font-weight: 800;
}
nav {
  display: flex;
  margin: 0 -8px 0 auto;
}
nav a {
  display: grid;
  place-items: center;
  min-width: 44px;
  min-height: 44px;
  border-radius: 14px;
  color: #5f6672;
  font-size: 0.875rem;
  font-weight: 500;
  text-decoration: none;
}
nav a:active {
  background: #efeeea;
}
nav a[aria-current] {
  color: #111111;
  font-weight: 800;
  text-decoration: underline 2px #f59e0b;
  text-underline-offset: 6px;
}
.banner {
  padding: 32px 20px 28px;
  border-radius: 24px;
  background: var(--tone);
  color: #ffffff;
  text-align: center;
  text-wrap: balance;
}
.green {
  --tone: #15803d;
}
.red {
  --tone: #b91c1c;
}
.brown {
  --tone: #b45309;
}
.grey {
  --tone: #374151;
}
.amber {
  --tone: #f59e0b;
  color: #111111;
}
.banner svg {
  display: block;
  width: 60px;
  margin: 0 auto 10px;
  fill: none;
}
.banner path {
  stroke: var(--tone);
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
h1 {
  margin-bottom: 6px;
  font-size: 2.25rem;
  font-weight: 800;
  line-height: 1.15;
  letter-spacing: -0.02em;
}
.card {
  margin-top: 12px;
  padding: 0 16px;
  border: 1px solid #ebe9e4;
  border-radius: 20px;
  background: #ffffff;
}
section.card {
  padding: 16px;
  text-align: center;
}
h2 {
  color: #5f6672;
  font-size: 0.75rem;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}
.plate {
  display: inline-block;
  margin-top: 8px;
  padding: 2px 18px;
  border: 3px solid #111111;
  border-radius: 10px;
  font-size: 1.875rem;
  font-weight: 700;
  letter-spacing: 0.02em;
}
dl div {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  padding: 13px 0;
}
dl div + div {
  border-top: 1px solid #ebe9e4;
}
dt {
  flex: none;
  max-width: 50%;
  color: #5f6672;
}
dd {
  font-weight: 600;
  text-align: right;
}
.notice {
  margin-top: 12px;
  padding: 12px 16px;
  border-radius: 16px;
  background: #efeeea;
  color: #374151;
  font-size: 0.875rem;
  text-align: center;
}
.notice strong,
.notice span {
  display: block;
}
.note {
  margin-top: 12px;
  color: #5f6672;
  font-size: 0.8125rem;
  text-align: center;
  text-wrap: balance;
}
button {
  width: 100%;
  margin-top: 16px;
  padding: 17px;
  border: 0;
  border-radius: 16px;
  background: #111111;
  color: #ffffff;
  font: inherit;
  font-weight: 600;
}
button:active {
  opacity: 0.8;
}
@media (max-height: 640px), (max-width: 340px) {
  body {
    padding: 0 16px 24px;
    font-size: 0.9375rem;
  }
  dl div {
    padding: 10px 0;
  }
  .banner {
    padding: 16px;
  }
  .banner svg {
    width: 44px;
    margin-bottom: 6px;
  }
  h1 {
    font-size: 1.75rem;
  }
  .plate {
    font-size: 1.5rem;
  }
}
