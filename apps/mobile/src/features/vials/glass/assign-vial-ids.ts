import type { GlassVial } from '../../../store/cases/order-schema';
import type { ResolvedChoice } from './evaluate-selection';

/** A vial that the attached order already has keeps its id, and with it any treatment-day reading. */
export function assignVialIds(
  vials: readonly ResolvedChoice[],
  attachedVials: readonly GlassVial[],
  createId: () => string,
): ResolvedChoice[] {
  const reusedIds = new Set<string>();
  return vials.map((vial) => {
    const match = attachedVials.find(
      ({ id, territoryId, nominalGBq, calibrationAt }) =>
        !reusedIds.has(id) &&
        territoryId === vial.territoryId &&
        nominalGBq === vial.nominalGBq &&
        calibrationAt === vial.calibrationAt,
    );
    const id = match?.id ?? createId();
    reusedIds.add(id);
    return { ...vial, id };
  });
}
