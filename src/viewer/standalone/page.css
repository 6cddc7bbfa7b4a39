* {
  box-sizing: border-box;
  margin: 0;
}
body {
  font:
    16px/22px Inter,
    sans-serif;
  color: var(--text);
  background: var(--ground);
  color-scheme: light dark;
}
main {
  position: fixed;
  inset: 0;
}
[role='alert'] {
  padding: 24px;
}
h1 {
  font-size: 20px;
  line-height: 26px;
}
h2 {
  font-size: 16px;
}
a {
  color: var(--primary);
}
progress {
  width: 100%;
  accent-color: var(--primary);
}

button {
  min-height: 44px;
  padding: 8px 16px;
  border: 1px solid var(--fieldBorder);
  border-radius: 100px;
  font: inherit;
  font-weight: bold;
  color: inherit;
  background: var(--paper);
  cursor: pointer;
}
button:active {
  opacity: 0.7;
}
button:disabled {
  color: var(--textDisabled);
  border-color: var(--border);
  cursor: default;
}
button.primary {
  border: 0;
  color: var(--onPrimary);
  background: var(--primary);
}
button.round {
  flex: none;
  width: 44px;
  padding: 0;
  border: 0;
  font-size: 24px;
  font-weight: normal;
}

nav {
  position: fixed;
  top: 8px;
  right: 8px;
  display: grid;
  gap: 8px;
}
nav button,
.card {
  box-shadow: 0 1px 6px rgb(13 16 22 / 30%);
}

.card {
  position: fixed;
  inset: auto 0 0;
  display: flex;
  flex-direction: column;
  max-height: 50%;
  padding-bottom: 12px;
  border-radius: 16px 16px 0 0;
  background: var(--paper);
  overflow-wrap: anywhere;
}
@media (min-width: 600px) {
  .card {
    inset: 8px auto auto 8px;
    width: min(360px, 45%);
    max-height: calc(100% - 16px);
    border-radius: 16px;
  }
}
header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 52px;
  flex: none;
  padding: 8px 8px 4px 16px;
}
.body {
  display: grid;
  gap: 8px;
  padding: 0 16px;
  overflow-y: auto;
}
footer {
  display: flex;
  flex: none;
  flex-wrap: wrap;
  gap: 8px;
  max-height: 25vh;
  padding: 12px 16px 4px;
  overflow-y: auto;
}
footer:empty {
  display: none;
}
footer button {
  flex: 1 1 40%;
}
header p,
.key p,
dt {
  font-size: 14px;
  color: var(--textSecondary);
}

summary {
  padding: 11px 0;
  font-weight: bold;
  cursor: pointer;
}
.key label,
.key li {
  display: flex;
  align-items: center;
  gap: 8px;
}
.key label {
  min-height: 44px;
}
.key input {
  flex: none;
  width: 20px;
  height: 20px;
  accent-color: var(--primary);
}
.key svg {
  flex: none;
}
.key ul {
  padding: 0;
  font-size: 14px;
}
details .key :is(p, ul) {
  margin-left: 28px;
}

.text,
dd {
  white-space: pre-wrap;
}
.item {
  display: flex;
  gap: 8px;
  white-space: nowrap;
}
dl div {
  display: grid;
  grid-template-columns: 2fr 3fr;
  gap: 8px;
  padding: 8px 0;
  border-top: 1px solid var(--border);
}
