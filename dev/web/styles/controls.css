.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-width: 100px;
  height: 40px;
  padding: 0 12px;
  border-radius: 14px;
  background: var(--accentSoft);
  color: var(--accent);
  font-family: Inter-SemiBold, sans-serif;
  white-space: nowrap;

  &.primary {
    background: var(--accent);
    color: var(--onAccent);
  }

  &:enabled:hover {
    box-shadow: inset 0 0 0 1px var(--accent);
  }

  &:enabled:active {
    opacity: 0.75;
  }

  &:disabled {
    background: var(--background);
    color: var(--muted);
    opacity: 0.7;
    cursor: default;
  }
}

.row {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: center;
  gap: 0 12px;
  font-family: Inter-Medium, sans-serif;

  & + & {
    padding-top: 10px;
    border-top: 1px solid var(--border);
  }

  > :last-child {
    grid-area: 1 / 2 / 3;
  }
}

[role='switch'] {
  width: 46px;
  height: 28px;
  border-radius: 14px;
  background: radial-gradient(circle, var(--surface) 10.5px, transparent 11.5px)
    left / 28px no-repeat var(--muted);
  appearance: none;
  cursor: pointer;

  @media (prefers-reduced-motion: no-preference) {
    transition: background 0.15s;
  }

  &:checked {
    background-color: var(--accent);
    background-position: right;
  }
}

.segments {
  min-width: 0;
  padding: 0;
  border: 0;

  div {
    display: flex;
    padding: 3px;
    border-radius: 14px;
    background: var(--background);
  }

  label {
    position: relative;
    flex: auto;
    border-radius: 11px;
    color: var(--muted);
    font:
      13px/34px Inter-Medium,
      sans-serif;
    text-align: center;

    &:has(:checked) {
      background: var(--accent);
      color: var(--onAccent);
    }
  }

  input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    border-radius: inherit;
    appearance: none;
    cursor: pointer;
  }
}

legend,
.field label {
  display: block;
  padding: 0 0 4px;
  color: var(--muted);
  font:
    13px Inter-Medium,
    sans-serif;
}

form {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: end;
  gap: 10px 8px;
}

.field {
  &:has(+ .field) {
    grid-column: span 2;
  }

  input,
  select {
    width: 100%;
    height: 40px;
    padding: 0 12px;
    border: 1px solid var(--border);
    border-radius: 14px;
    outline-offset: -1px;
    background: var(--surface);
    text-overflow: ellipsis;

    &:disabled {
      border-color: transparent;
      background: var(--background);
    }
  }

  select {
    padding-right: 30px;
    background: conic-gradient(
        from -40deg at bottom,
        var(--muted) 80deg,
        transparent 0
      )
      right 12px center / 10px 6px no-repeat var(--surface);
    appearance: none;
  }

  ::placeholder {
    color: var(--muted);
  }
}
