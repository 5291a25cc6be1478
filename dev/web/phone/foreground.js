/**
 * Lets the app in a page see itself leave the foreground and come back:
 * AppState follows the page's visibility, which no browser call changes.
 * Stands alone, so that the journeys can evaluate it in a page.
 */
export const returnToForeground = async (page = document) => {
  Object.defineProperty(page, 'visibilityState', {
    value: 'hidden',
    configurable: true,
  });
  page.dispatchEvent(new Event('visibilitychange'));
  // Long enough for React to render the background state before it ends.
  await new Promise(resolve => setTimeout(resolve, 100));
  delete page.visibilityState;
  page.dispatchEvent(new Event('visibilitychange'));
};
