// A scope is a page, a frame or a locator. Screens beneath the top one stay in
// the page, and dialogs come last in it.

export const button = (scope, name) => scope.getByRole('button', {name}).last();

export const press = (scope, name) => button(scope, name).click();

export const shown = (scope, text) =>
  scope.getByText(text).filter({visible: true}).first();

export const see = (scope, text) => shown(scope, text).waitFor();
