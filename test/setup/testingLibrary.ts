import { cleanupAsync, configure } from '@testing-library/react-native/pure';

configure({ asyncUtilTimeout: 10_000 });

// Runs before the library's own cleanup, which first yields outside `act` and lets timers update state.
afterEach(cleanupAsync);
