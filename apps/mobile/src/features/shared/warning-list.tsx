import type { Warning } from '@yttria/dosimetry';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/banner';

export function WarningList({ warnings }: { warnings: readonly Warning[] }): ReactNode {
  return warnings.map(({ code, severity, title, detail }) => (
    <Banner key={code} tone={severity} title={title} message={detail} />
  ));
}
