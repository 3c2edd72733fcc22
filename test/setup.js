jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Zustand stores are module-level, so each is reset after every test.
const mockStores = [];
jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  const createStore = initializer => {
    const store = zustand.create(initializer);
    mockStores.push(store);
    return store;
  };
  return {
    ...zustand,
    create: initializer => (initializer ? createStore(initializer) : createStore),
  };
});

beforeEach(() => mockStores.forEach(store => store.setState(store.getInitialState(), true)));

require('@testing-library/react-native').configure({ asyncUtilTimeout: 30_000 });

// A sheet looks up the native handle of its scroll view, which the test renderer does not have.
const warn = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith("Couldn't find the scrollable node handle id"))
    warn(message, ...details);
};
