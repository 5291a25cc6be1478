import {TurboModuleRegistry} from 'react-native';

/** The dev server runs beside Metro, so it is wherever the bundle came from. */
export const findServerUrl = () => {
  const {scriptURL} =
    TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
  const host = /^https?:\/\/([^/]+?)(:\d+)?\//.exec(scriptURL)?.[1];
  return `http://${host ?? 'localhost'}:${process.env.PORT || 3000}`;
};
