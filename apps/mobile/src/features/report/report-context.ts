import { evaluateCase, type CaseResult } from '@yttria/dosimetry';
import type { ReportOptions } from '../../services/services';
import type { Case } from '../../store/cases/case-schema';
import type { ReportLayout } from './report-layouts';

export interface ReportContext extends CaseResult, ReportOptions {
  savedCase: Case;
  layout: ReportLayout;
}

/** In the results each territory is named by its number, so that two with the same name stay distinct. */
export function evaluateNumberedCase(savedCase: Case, isDense: boolean): CaseResult {
  const territories = savedCase.territories.map((territory, index) => ({
    ...territory,
    name: isDense ? `#${index + 1}` : `#${index + 1} ${territory.name}`,
  }));
  return evaluateCase({ ...savedCase, territories });
}
