import { useConflictPrompt } from './hooks/useConflictPrompt';
import { useNoticeToasts } from './hooks/useNoticeToasts';

/** Mount once inside the navigation container while an account is signed in. */
export function SyncNotices() {
  useNoticeToasts();
  useConflictPrompt();
  return null;
}
