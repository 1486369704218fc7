import type { BoardCorner } from '@/domain/board';
import { useAccount } from '@/hooks/useAccount';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { getPreference, setPreference } from '@/repositories/preferences';

const PREFERENCE_KEY = 'camera.board';

export interface BoardSettings {
  isShown: boolean;
  corner: BoardCorner;
}

const DEFAULT_SETTINGS: BoardSettings = { isShown: true, corner: 'bottomLeft' };

/** The board's visibility and corner, which carry over to every later shot. */
export function useBoardSettings(): [BoardSettings, (changes: Partial<BoardSettings>) => void] {
  const { context } = useAccount();
  const settings = useLiveQuery(
    ['preference'],
    (database) => getPreference<BoardSettings>(database, PREFERENCE_KEY) ?? DEFAULT_SETTINGS,
  );
  return [
    settings,
    (changes) => setPreference(context, PREFERENCE_KEY, { ...settings, ...changes }),
  ];
}
