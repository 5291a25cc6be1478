/** Hands the app's matching calls to `handle(route)`, and resolves to the undo. */
export const intercept = async ({page}, method, url, handle) => {
  const handler = route =>
    route.request().method() === method ? handle(route) : route.fallback();
  await page.route(url, handler);
  return () => page.unroute(url, handler);
};

export const neverAnswer = () => {};

export const badGateway = route => route.fulfill({status: 502});

/** The server does the work, and the app never hears of it. */
export const loseReply = async route => {
  await route.fetch();
  await route.abort();
};

/** Holds the matching calls back, and resolves to what lets them go. */
export const holdCalls = async (user, method, url) => {
  let release;
  const released = new Promise(resolve => (release = resolve));
  await intercept(user, method, url, route =>
    released.then(() => route.fallback()),
  );
  return release;
};

/** Does `action`, and gives the URL of the window that it opens outside the app. */
export const openedOutside = async ({page}, action) => {
  const context = page.context();
  await context.route('https://*.example/**', route => route.fulfill());
  const [site] = await Promise.all([context.waitForEvent('page'), action()]);
  await site.waitForURL(/^https:/);
  await site.close();
  return site.url();
};
