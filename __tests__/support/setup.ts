import { configure } from '@testing-library/react-native';

// The first render of a file loads and compiles every screen, which is slow on a busy machine.
configure({ asyncUtilTimeout: 20_000 });

// Responses arrive through real asynchronous I/O, outside any `act` scope, so React must render
// them without waiting for one. Testing Library's own calls still use `act`.
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});
