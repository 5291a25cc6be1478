.tray {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 8px;
  width: 100%;
  padding: 10px;
  overflow-y: auto;
  list-style: none;
}

.banner {
  position: absolute;
  top: 0;
  animation: leave 0.3s 8s forwards;
  filter: drop-shadow(0 4px 12px rgb(0 0 0 / 25%));
}

.no-notices {
  margin: auto 56px;
  color: #c4e2dd;
  text-align: center;
}

.notice {
  display: grid;
  grid-template-columns: auto 1fr auto;
  align-items: center;
  gap: 0 12px;
  width: 100%;
  padding: 12px 14px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
  color: var(--text);
  text-align: left;

  @media (prefers-reduced-motion: no-preference) {
    animation: leave 0.25s reverse;
  }

  img {
    grid-row: span 2;
  }

  strong,
  span {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  strong {
    font-family: Inter-SemiBold, sans-serif;
  }

  small {
    color: var(--muted);
    font-size: 12px;
  }

  span {
    grid-column: span 2;
  }
}

@keyframes leave {
  to {
    visibility: hidden;
    opacity: 0;
    translate: 0 -12px;
  }
}
