import type { ReactNode } from 'react';
import { Card } from './card';
import { DividedList } from './divided-list';

export function ListCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card className="px-card">
      <DividedList>{children}</DividedList>
    </Card>
  );
}
