.phone {
  --body: #0d1514;
  --rim: #475654;

  position: relative;
  flex: none;
  height: var(--phone-height);
  padding: 26px 10px 12px;
  border-radius: 44px;
  background: var(--body);
  box-shadow: inset 0 0 0 2px var(--rim);

  @media (width >= 760px) {
    position: sticky;
    top: 0;
  }

  /* The earpiece, then the side buttons. */
  &::before,
  &::after {
    content: '';
    position: absolute;
    border-radius: 3px;
    background: var(--rim);
  }

  &::before {
    inset: 12px calc(50% - 26px) auto;
    height: 5px;
  }

  &::after {
    inset: 130px -3px auto auto;
    width: 4px;
    height: 52px;
    box-shadow: 0 66px var(--rim);
  }
}

.screen {
  position: relative;
  width: 375px;
  height: 100%;
  overflow: hidden;
  border-radius: 26px 26px 33px 33px;
  background: var(--background);

  > iframe {
    display: block;
    width: 100%;
    height: 100%;
    border: 0;
  }
}

.lock-screen {
  display: flex;
  flex-direction: column;
  align-items: center;
  height: 100%;
  padding: 28px 0;
  background:
    radial-gradient(120% 50% at 15% 105%, #0b7d70, transparent),
    linear-gradient(#071f24, #06453f);
  color: white;

  > p {
    margin-top: 18px;
    font:
      17px Inter-Medium,
      sans-serif;
  }

  time {
    margin-bottom: 12px;
    font:
      76px/1.1 Inter-SemiBold,
      sans-serif;
    letter-spacing: -2px;
  }

  :focus-visible {
    outline-color: white;
  }
}

.launcher {
  display: grid;
  justify-items: center;
  gap: 8px;
  margin-top: 12px;
  font:
    13px Inter-Medium,
    sans-serif;
}
