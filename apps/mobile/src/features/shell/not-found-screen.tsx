import type { ReactNode } from 'react';
import { UnavailableScreen } from '../shared/unavailable-screen';

export function NotFoundScreen(): ReactNode {
  return (
    <UnavailableScreen
      headerTitle="Yttria"
      title="Page not found"
      message="This link does not lead anywhere in Yttria."
    />
  );
}
