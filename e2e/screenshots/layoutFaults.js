/** Runs in the page. Lists small targets, and text that is too wide for its place. */
export const layoutFaults = () => {
  const TARGET = 44;
  const ROUNDING = 0.5;
  const CONTROLS =
    'button, a, input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=switch]';

  const inView = selector =>
    [...document.querySelectorAll(selector)].filter(
      each => each.checkVisibility() && !each.closest('[aria-hidden=true]'),
    );

  // WCAG exempts a link inside a sentence.
  const isSmall = control => {
    const {width, height} = control.getBoundingClientRect();
    return (
      Math.min(width, height) < TARGET - ROUNDING &&
      getComputedStyle(control).display !== 'inline'
    );
  };

  const sticksOut = element => {
    const {left, right} = element.getBoundingClientRect();
    for (let box = element.parentElement; box; box = box.parentElement) {
      const {overflowX, transform} = getComputedStyle(box);
      const isSwiped = new DOMMatrix(transform).e !== 0;
      if (overflowX === 'auto' || isSwiped) {
        return false;
      }
      const edges = box.getBoundingClientRect();
      const beyond = Math.max(edges.left - left, right - edges.right);
      if (overflowX === 'hidden' && beyond > ROUNDING) {
        return true;
      }
    }
    return false;
  };

  // Addresses and tokens, set in the fixed-width face, may break anywhere.
  const breaksWord = text =>
    text.firstChild instanceof Text &&
    !getComputedStyle(text).fontFamily.includes('Mono') &&
    [...text.firstChild.data.matchAll(/(?<!\S)\p{L}+(?!\S\S)/gu)].some(word => {
      const range = new Range();
      range.setStart(text.firstChild, word.index);
      range.setEnd(text.firstChild, word.index + word[0].length);
      const [first, ...rest] = range.getClientRects();
      return rest.some(({top}) => top !== first.top);
    });

  const list = (fault, selector, hasFault) =>
    inView(selector)
      .filter(hasFault)
      .map(each => `${fault}: ${each.ariaLabel ?? each.textContent}`);

  return [
    ...list('small target', CONTROLS, isSmall),
    ...list('overflow', `${CONTROLS}, [dir=auto]`, sticksOut),
    ...list('broken word', '[dir=auto]', breaksWord),
  ];
};
