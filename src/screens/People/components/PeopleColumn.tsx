import type { ReactNode } from 'react';

import { useFloatingButtonClearance } from '@/components/shared/FloatingButton';
import { ScrollColumn } from '@/components/shared/ScrollColumn';
import { useIsTablet } from '@/hooks/useIsTablet';
import { layout } from '@/theme/layout';

import { ReadOnlyNotice } from './ReadOnlyNotice';

/** The scrolling body of a people screen. It ends clear of a tablet's floating `AdminAction`. */
export function PeopleColumn({ children }: { children: ReactNode }) {
  const isTablet = useIsTablet();
  const paddingBottom = useFloatingButtonClearance();
  return (
    <ScrollColumn contentStyle={isTablet && [layout.fullWidth, { paddingBottom }]}>
      <ReadOnlyNotice />
      {children}
    </ScrollColumn>
  );
}
