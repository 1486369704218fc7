import { cleanupAsync, configure } from '@testing-library/react-native/pure';
import { toast } from 'sonner-native';

configure({ asyncUtilTimeout: 10_000 });

// Runs before the library's own cleanup, which first yields outside `act` and lets timers update state.
afterEach(async () => {
  await cleanupAsync();
  // A toast and its timer outlive the app that showed it.
  toast.dismiss();
});
