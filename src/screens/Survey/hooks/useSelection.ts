import { useState } from 'react';

import type { PartOutline } from '@/domain/findings';

export interface Selection {
  includes(part: PartOutline): boolean;
  /** Deselects `parts` when all of them are selected, and otherwise selects them. */
  toggle(parts: PartOutline[]): void;
  clear(): void;
}

export function useSelection(getInitialParts: () => PartOutline[] = () => []): Selection {
  const [ids, setIds] = useState(() => new Set(getInitialParts().map((part) => part.id)));

  function toggle(parts: PartOutline[]): void {
    setIds((currentIds) => {
      const isEverySelected = parts.every((part) => currentIds.has(part.id));
      const nextIds = new Set(currentIds);
      parts.forEach((part) => (isEverySelected ? nextIds.delete(part.id) : nextIds.add(part.id)));
      return nextIds;
    });
  }

  return { includes: (part) => ids.has(part.id), toggle, clear: () => setIds(new Set()) };
}
