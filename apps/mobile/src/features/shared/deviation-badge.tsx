import { formatDeviation, type Deviation } from '@yttria/dosimetry';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/badge';

export function DeviationBadge({ deviation }: { deviation: Deviation }): ReactNode {
  const tone = deviation.severity === 'none' ? 'positive' : deviation.severity;
  return <Badge label={formatDeviation(deviation.deviationPct)} tone={tone} />;
}
