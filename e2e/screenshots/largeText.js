const FIXED_SCALE = /\bfontScale:1\b/g;

/** Runs in the page. As on a phone, each text obeys its own props' limits. */
const scaleTexts = scale => {
  const limitOf = element => {
    const key = Object.keys(element).find(name => name.includes('reactFiber'));
    for (
      let fiber = element[key]?.return;
      fiber && typeof fiber.type !== 'string';
      fiber = fiber.return
    ) {
      const {allowFontScaling, maxFontSizeMultiplier} =
        fiber.memoizedProps ?? {};
      if (allowFontScaling === false || maxFontSizeMultiplier) {
        return allowFontScaling === false ? 1 : maxFontSizeMultiplier;
      }
    }
    return scale;
  };

  const sheet = new CSSStyleSheet();
  sheet.replaceSync(`[data-scaled] {
    font-size: var(--size) !important;
    line-height: var(--line) !important;
  }`);
  document.adoptedStyleSheets.push(sheet);

  const measure = text => {
    const times = Math.min(scale, limitOf(text));
    const grow = length => length.replace(/[\d.]+/, size => size * times);
    const {fontSize, lineHeight} = getComputedStyle(text);
    return {text, size: grow(fontSize), line: grow(lineHeight)};
  };

  const rescale = () => {
    const texts = [...document.querySelectorAll('[dir=auto], [dir=auto] *')];
    texts.forEach(text => delete text.dataset.scaled);
    for (const {text, size, line} of texts.map(measure)) {
      text.style.setProperty('--size', size);
      text.style.setProperty('--line', line);
      text.dataset.scaled = '';
    }
  };
  new MutationObserver(rescale).observe(document, {
    subtree: true,
    childList: true,
    characterData: true,
  });
};

/** Plays the system's text size, which a browser has no way to pass on. */
export const enlargeText = async (context, scale) => {
  await context.addInitScript(scaleTexts, scale);
  await context.route('**/assets/*.js', async route => {
    const response = await route.fetch();
    const script = await response.text();
    const body = script.replace(FIXED_SCALE, `fontScale:${scale}`);
    await route.fulfill({response, body});
  });
};
