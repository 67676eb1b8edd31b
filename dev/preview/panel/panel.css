#panel {
  --control-height: 32px;

  section {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 8px;
    padding: 10px 16px;
  }

  h2,
  p,
  ul {
    margin: 0;
  }

  h2 {
    font-size: 15px;
  }

  p,
  .field {
    color: var(--secondary-text);
  }

  [role='alert'] {
    flex-basis: 100%;
    color: var(--error);
  }

  code,
  strong {
    color: var(--text);
    user-select: all;
  }

  form {
    display: flex;
    flex-wrap: wrap;
    align-items: end;
    gap: 8px;
  }

  form p {
    align-self: center;
  }

  .field {
    display: grid;
    flex: 1;
    gap: 2px;
  }

  .full-width {
    flex-basis: 100%;
  }

  button,
  select,
  input[type='number'] {
    box-sizing: border-box;
    width: 100%;
    height: var(--control-height);
    padding: 0 8px;
    border: 1px solid var(--border);
    border-radius: 6px;
    background: var(--surface);
    color: var(--text);
    font: inherit;
  }

  button {
    width: 104px;
    font-family: Inter-SemiBold, sans-serif;
    cursor: pointer;
  }

  button:active {
    background: var(--border);
  }

  .switches {
    display: grid;
    grid-template-columns: 1fr 1fr;
  }

  .switches > * {
    display: flex;
    min-height: var(--control-height);
    align-items: center;
    gap: 4px;
  }

  .inbox,
  .alert-mail {
    padding: 0 10px;
    overflow-y: auto;
    border: 1px solid var(--border);
    border-radius: 6px;
    background: var(--surface);
  }

  .inbox {
    height: 70px;
  }

  .inbox li {
    display: flex;
    align-items: center;
    justify-content: space-between;
    padding: 6px 0;
  }

  .inbox strong {
    font-size: 16px;
    font-variant-numeric: tabular-nums;
  }

  .alert-mail {
    max-height: 240px;
    list-style: none;
    overflow-wrap: anywhere;
  }

  .alert-mail li + li {
    border-top: 1px solid var(--border);
  }

  .alert-mail summary {
    padding: 6px 0;
    cursor: pointer;
  }

  .alert-mail p {
    padding-bottom: 8px;
    white-space: pre-line;
  }

  @media (pointer: coarse) {
    --control-height: 44px;
  }
}
