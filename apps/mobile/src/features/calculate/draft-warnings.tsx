import type { ReactNode } from 'react';
import { selectWarnings } from '../../store/draft/draft-selectors';
import { useAppSelector } from '../../store/hooks';
import { WarningList } from '../shared/warning-list';

export function DraftWarnings(): ReactNode {
  return <WarningList warnings={useAppSelector(selectWarnings)} />;
}
