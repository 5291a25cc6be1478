:root {
  color-scheme: light dark;
}

* {
  box-sizing: border-box;
  margin: 0;
}

h1,
h2,
strong,
button,
input,
select {
  font: inherit;
  color: inherit;
}

button {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}

code {
  font-family: JetBrainsMono-Regular, monospace;
  font-variant-ligatures: none;
}

svg {
  flex: none;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.workbench {
  --phone-height: clamp(520px, 100vh - 40px, 860px);
  --edge: clamp(20px, (100vh - var(--phone-height)) / 2, 48px);

  display: flex;
  flex: 1;
  align-items: flex-start;
  justify-content: center;
  gap: clamp(20px, 7vw - 36px, 56px);
  padding: var(--edge) 20px;
  overflow-y: auto;
  background: var(--background);
  color: var(--text);
  font:
    14px/1.4 Inter-Regular,
    sans-serif;
}

.app-icon {
  border-radius: 26%;
  outline: 1px solid rgb(16 32 30 / 10%);
  outline-offset: -1px;
  background: white;
}

@media (width < 760px) {
  .workbench {
    flex-wrap: wrap;
  }
}
