import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FormulaText } from '../../ui/formula-text';

export type EquationTerm = string | { numerator: string; denominator: string } | { exponent: string };

function describeTerm(term: EquationTerm): string {
  if (typeof term === 'string') {
    return term;
  }
  return 'exponent' in term
    ? `to the power of ${term.exponent}`
    : `${term.numerator}, divided by, ${term.denominator}`;
}

function Term({ term }: { term: EquationTerm }): ReactNode {
  if (typeof term === 'string') {
    return <FormulaText formula={term} font="medium" />;
  }
  if ('exponent' in term) {
    return <FormulaText formula={term.exponent} variant="small" font="medium" className="-ml-1.5 mb-4" />;
  }
  return (
    <View className="shrink gap-1">
      <FormulaText formula={term.numerator} font="medium" className="px-1 text-center" />
      <View className="h-px bg-foreground" />
      <FormulaText formula={term.denominator} font="medium" className="px-1 text-center" />
    </View>
  );
}

export function Equation({ terms }: { terms: readonly EquationTerm[] }): ReactNode {
  return (
    <View
      accessible
      role="math"
      aria-label={terms.map(describeTerm).join(' ').replaceAll('_', ' ')}
      className="flex-row flex-wrap items-center justify-center gap-2"
    >
      {terms.map((term, index) => (
        <Term key={index} term={term} />
      ))}
    </View>
  );
}
