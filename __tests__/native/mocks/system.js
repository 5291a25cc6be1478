/** What the operating system does to an app: events, states, headless tasks. */
export const mockSystem = ({AppRegistry, AppState, DeviceEventEmitter}) => {
  const headlessTasks = new Map();
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, provider) => headlessTasks.set(name, provider));

  const stateListeners = new Set();
  AppState.currentState = 'active';
  AppState.addEventListener = (event, listener) => {
    if (event === 'change') {
      stateListeners.add(listener);
    }
    return {remove: () => stateListeners.delete(listener)};
  };

  return {
    emitterMethods: {addListener: () => {}, removeListeners: () => {}},
    emit: (event, detail) => DeviceEventEmitter.emit(event, detail),
    runHeadless: (name, event) => headlessTasks.get(name)()(event),
    isActive: () => AppState.currentState === 'active',
    moveAppTo: state => {
      AppState.currentState = state;
      return Promise.all([...stateListeners].map(listener => listener(state)));
    },
  };
};
