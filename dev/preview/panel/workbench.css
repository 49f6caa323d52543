.workbench {
  --canvas: light-dark(#f0f1ec, #07100d);
  --card: light-dark(#ffffff, #16241d);
  --line: light-dark(#e2e2dd, #24382d);
  --ink: light-dark(#141414, #eaf5ee);
  --ink-soft: light-dark(#66666a, #9db4a8);
  --brand: light-dark(#1f7a52, #4ade80);
  --brand-wash: light-dark(#ecfdf5, #14372a);
  --alert: light-dark(#c81e1e, #f87171);
  --bezel: light-dark(#141414, #31443a);

  color-scheme: light dark;
  display: flex;
  flex: 1;
  justify-content: center;
  gap: 40px;
  min-width: 0;
  padding-inline: 24px;
  background: var(--canvas);
  color: var(--ink);
  font:
    14px/20px 'Roboto Variable',
    sans-serif;

  :where(h1, h2, p, ul) {
    margin: 0;
    padding: 0;
    list-style: none;
  }
  :where(h1, h2) {
    font-family: 'Roboto Condensed Variable', sans-serif;
    font-weight: 900;
    line-height: 1.2;
    text-transform: uppercase;
  }
}

.phone {
  flex: none;
  align-self: center;
  width: 390px;
  height: min(844px, 100% - 48px);
  border: 8px solid var(--bezel);
  border-radius: 32px;
  background: var(--card);
  box-shadow: 0 24px 60px rgb(0 0 0 / 18%);
}

.panel {
  display: flex;
  flex: 0 1 720px;
  flex-wrap: wrap;
  align-content: safe center;
  align-items: start;
  gap: 16px;
  padding-block: 24px;
  overflow-y: auto;

  > * {
    flex: 1 1 300px;
    min-width: 0;
  }
}

.panel-header {
  display: grid;
  flex-basis: 100%;
  grid-template-columns: 1fr auto;
  align-items: center;
  column-gap: 16px;

  h1 {
    font-size: 40px;
  }
  .button {
    grid-area: 1 / 2 / 3;
  }
}

.panel-column {
  display: grid;
  gap: 16px;
}

.panel-section {
  display: grid;
  gap: 12px;
  padding: 20px;
  box-sizing: border-box;
  border-radius: 22px;
  background: var(--card);

  h2 {
    font-size: 20px;
  }
}

.hint {
  color: var(--ink-soft);
  font-size: 13px;
}
.error {
  color: var(--alert);
}
.empty {
  padding: 16px;
  border: 1px dashed var(--line);
  border-radius: 14px;
  color: var(--ink-soft);
  text-align: center;
}
.row-text {
  display: grid;
  overflow-wrap: anywhere;
}

.button {
  padding: 11px 16px;
  border: 1px solid var(--line);
  border-radius: 14px;
  background: var(--brand-wash);
  color: var(--brand);
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;

  &:hover {
    border-color: var(--brand);
  }
  &:active {
    opacity: 0.65;
  }
}

.login {
  display: flex;
  align-items: center;
  gap: 12px;
  width: calc(100% + 16px);
  margin-inline: -8px;
  padding: 6px 8px;
  border: 0;
  border-radius: 14px;
  background: none;
  color: inherit;
  font: inherit;
  line-height: 18px;
  text-align: start;
  cursor: pointer;

  &:hover {
    background: var(--brand-wash);
  }
  img {
    width: 48px;
    height: 48px;
    border-radius: 50%;
    background: var(--line);
    object-fit: cover;
  }
}

.inbox {
  max-height: 184px;
  overflow-y: auto;
}

.mail {
  display: flex;
  align-items: start;
  justify-content: space-between;
  gap: 12px;
  padding-block: 8px;
  border-top: 1px solid var(--line);

  summary {
    cursor: pointer;
  }
  p {
    margin-top: 8px;
    white-space: pre-wrap;
  }
}

.code {
  font-size: 17px;
  font-variant-numeric: tabular-nums;
  letter-spacing: 2px;
}
.fields {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px 12px;
}

.field {
  display: grid;
  gap: 2px;

  select {
    height: 38px;
    padding-inline: 8px;
    border: 1px solid var(--line);
    border-radius: 12px;
    background: var(--card);
    color: inherit;
    font: inherit;
  }
}

@media (width < 820px) {
  .workbench {
    padding: 0;
  }
  .phone {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }
  .panel {
    display: none;
  }
}
