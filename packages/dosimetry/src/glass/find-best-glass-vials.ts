import { compareNumbers, isAtLeast, sumValues } from '../arithmetic';
import { MAX_VIALS_PER_TERRITORY, MIN_PROPOSED_FRACTION } from '../constants';
import { assertPositive } from '../input/assertions';
import { calculateDeviation } from '../order/deviation';
import { calculateDecayFactor } from '../time/decay';

export interface ProposedVial {
  nominalGBq: number;
  calibrationAt: string;
  activityAtTreatmentGBq: number;
}

interface BestGlassVialsInput {
  requiredActivityGBq: number;
  calibrationDateTimes: readonly string[];
  treatmentAt: string;
  vialSizesGBq: readonly number[];
}

interface Combination {
  vials: ProposedVial[];
  activityGBq: number;
}

function getNominalTotalGBq({ vials }: Combination): number {
  return sumValues(vials.map((vial) => vial.nominalGBq));
}

/** The nearer combination; on a tie the one with fewer vials, then the lower nominal total. */
function selectBetterCombination(
  current: Combination | null,
  candidate: Combination,
  requiredGBq: number,
): Combination {
  if (current === null) {
    return candidate;
  }
  const order =
    compareNumbers(
      Math.abs(current.activityGBq - requiredGBq),
      Math.abs(candidate.activityGBq - requiredGBq),
    ) ||
    current.vials.length - candidate.vials.length ||
    getNominalTotalGBq(current) - getNominalTotalGBq(candidate);
  return order <= 0 ? current : candidate;
}

/** The nearest combination of exactly `vialCount` vials that gives at least 95 % of `requiredGBq`. */
function findNearestCombination(
  ascendingVials: ProposedVial[],
  vialCount: number,
  requiredGBq: number,
): Combination | null {
  const maxVialGBq = ascendingVials.at(-1)?.activityAtTreatmentGBq ?? 0;
  let best: Combination | null = null;

  function extendCombination(partial: Combination, candidates: ProposedVial[]): void {
    const remainingCount = vialCount - partial.vials.length - 1;
    for (const [index, vial] of candidates.entries()) {
      const activityGBq = partial.activityGBq + vial.activityAtTreatmentGBq;
      if (!isAtLeast(activityGBq + remainingCount * maxVialGBq, MIN_PROPOSED_FRACTION * requiredGBq)) {
        continue;
      }

      const combination = { vials: [vial, ...partial.vials], activityGBq };
      if (remainingCount === 0) {
        best = selectBetterCombination(best, combination, requiredGBq);
      } else {
        extendCombination(combination, candidates.slice(index));
      }

      // The smallest completion already exceeds the requirement, so every later candidate is farther.
      if (activityGBq + remainingCount * vial.activityAtTreatmentGBq > requiredGBq) {
        return;
      }
    }
  }

  extendCombination({ vials: [], activityGBq: 0 }, ascendingVials);
  return best;
}

/**
 * The fewest vials (up to 3) whose sum is 95–110 % of the required activity, then the nearest, then the
 * lowest nominal total. With nothing in that band, the nearest sum of at least 95 %; otherwise no vials.
 */
export function findBestGlassVials(input: BestGlassVialsInput): ProposedVial[] {
  const { requiredActivityGBq, calibrationDateTimes, treatmentAt, vialSizesGBq } = input;
  assertPositive('requiredActivityGBq', requiredActivityGBq);
  vialSizesGBq.forEach((sizeGBq) => assertPositive('vialSizesGBq', sizeGBq));

  const ascendingVials = calibrationDateTimes
    .flatMap((calibrationAt) => {
      const decayFactor = calculateDecayFactor(calibrationAt, treatmentAt);
      return vialSizesGBq.map((nominalGBq) => ({
        nominalGBq,
        calibrationAt,
        activityAtTreatmentGBq: nominalGBq * decayFactor,
      }));
    })
    .sort(
      (left, right) =>
        compareNumbers(left.activityAtTreatmentGBq, right.activityAtTreatmentGBq) ||
        left.nominalGBq - right.nominalGBq,
    );

  let nearestAboveBand: Combination | null = null;
  for (let vialCount = 1; vialCount <= MAX_VIALS_PER_TERRITORY; vialCount += 1) {
    const nearest = findNearestCombination(ascendingVials, vialCount, requiredActivityGBq);
    if (nearest === null) {
      continue;
    }
    if (calculateDeviation(nearest.activityGBq, requiredActivityGBq).severity === 'none') {
      return nearest.vials;
    }
    nearestAboveBand = selectBetterCombination(nearestAboveBand, nearest, requiredActivityGBq);
  }
  return nearestAboveBand?.vials ?? [];
}
