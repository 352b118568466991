* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: #eef2f7;
  color: #0f172a;
  font:
    15px/1.5 system-ui,
    sans-serif;
}

header {
  padding: 12px 20px;
  background: #1e3a8a;
  color: #fff;
  text-align: center;
}

header strong {
  display: block;
  font-size: 17px;
}

main {
  max-width: 420px;
  margin: 0 auto;
  padding: 20px;
}

section {
  margin-bottom: 20px;
  padding: 20px;
  border: 1px solid #d9e0ea;
  border-radius: 12px;
  background: #fff;
}

h1 {
  margin: 0;
  color: #475569;
  font-size: 15px;
  font-weight: 600;
}

.amount {
  margin: 0 0 12px;
  font-size: 32px;
  font-weight: 800;
}

dl {
  margin: 0;
  border-top: 1px solid #d9e0ea;
}

dt {
  margin-top: 12px;
  color: #475569;
  font-size: 13px;
}

dd {
  margin: 0;
  font-weight: 600;
  overflow-wrap: anywhere;
}

.button {
  display: block;
  width: 100%;
  margin-bottom: 12px;
  padding: 14px;
  border: 1px solid #1e3a8a;
  border-radius: 10px;
  background: #1e3a8a;
  color: #fff;
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button.secondary {
  background: #fff;
  color: #1e3a8a;
}

.button:active {
  opacity: 0.8;
}
