import { Children, Fragment, isValidElement, type ReactNode } from 'react';

import { Card, Divider } from '@/components/shared/Card';

/** A card of rows with dividers between them. */
export function ListCard({ children }: { children: ReactNode }) {
  return (
    <Card isList>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}
