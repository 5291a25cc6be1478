.panel {
  display: grid;
  flex: 0 1 760px;
  grid-template-columns: repeat(auto-fit, minmax(min(330px, 100%), 1fr));
  gap: 12px;
  min-width: 0;
}

.masthead,
.wide {
  grid-column: 1 / -1;
}

.masthead {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: center;
  gap: 0 14px;
  padding: 4px 0 6px;

  img {
    grid-row: span 2;
  }

  h1 {
    font:
      22px/1.2 Inter-Bold,
      sans-serif;
    letter-spacing: -0.4px;
  }

  p {
    color: var(--muted);
  }
}

.card {
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
  container-type: inline-size;

  > header {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 4px 10px;
    color: var(--accent);
  }

  h2 {
    flex: auto;
    color: var(--text);
    font:
      16px/1.5 Inter-SemiBold,
      sans-serif;
  }
}

.hint {
  color: var(--muted);
  font:
    13px/1.4 Inter-Regular,
    sans-serif;
  overflow-wrap: anywhere;
  text-wrap: pretty;
}

.outcome {
  /* Stays in the page while empty, so that its next words are announced. */
  &:empty {
    margin-top: -10px;
  }

  &.success {
    color: var(--success);
  }

  &.error {
    color: var(--danger);
  }
}

.empty {
  flex: 1;
  align-content: center;
  padding: 14px 20px;
  border: 1px dashed var(--border);
  border-radius: 14px;
  text-align: center;
}

.recipient code {
  color: var(--accent);
  font-size: 14px;
  user-select: all;
}

.samples {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;

  @container (width > 500px) {
    grid-template-columns: repeat(4, 1fr);
  }

  .button {
    flex-direction: column;
    height: 76px;
  }
}

.command {
  display: flex;
  align-items: center;
  border-radius: 12px;
  background: var(--background);

  code {
    flex: 1;
    padding: 8px 0 8px 14px;
    font-size: 12.5px;
    overflow-wrap: anywhere;
  }

  button {
    display: grid;
    place-items: center;
    width: 44px;
    height: 40px;
    border-radius: 12px;
    color: var(--accent);
  }
}
