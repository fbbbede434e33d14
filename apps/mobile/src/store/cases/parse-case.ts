import { convertReading, isPlausibleInterval, isResidualAboveMeasurement } from '@yttria/dosimetry';
import type { Assay } from './assay-schema';
import { caseSchema, type Case, type Territory } from './case-schema';

function isTerritoryConsistent({
  model,
  perfusedVolumeMl,
  tumourVolumeMl,
  tnRatio,
  doseTarget,
}: Territory): boolean {
  return (
    model === 'single' ||
    (tumourVolumeMl !== null &&
      tumourVolumeMl < perfusedVolumeMl &&
      tnRatio !== null &&
      doseTarget !== 'whole')
  );
}

/** Whether the order is for this product, these territories and about this treatment time. */
export function isOrderConsistent(
  owner: Pick<Case, 'vialOrder' | 'product' | 'treatmentAt'> & { territories: { id: string }[] },
): boolean {
  const { vialOrder, product, treatmentAt, territories } = owner;
  if (vialOrder === null) {
    return true;
  }
  if (vialOrder.product === 'resin') {
    return product === 'resin' && isPlausibleInterval(vialOrder.calibrationAt, treatmentAt);
  }

  const targetIds = new Set(vialOrder.vials.map((vial) => vial.territoryId));
  const expectedIds = targetIds.has(null) ? [null] : territories.map((territory) => territory.id);
  return (
    product === 'glass' &&
    targetIds.size === expectedIds.length &&
    expectedIds.every((id) => targetIds.has(id)) &&
    vialOrder.vials.every((vial) => isPlausibleInterval(vial.calibrationAt, treatmentAt))
  );
}

function isAssayConsistent({ reading, adminAt, residualReading }: Assay, treatmentAt: string): boolean {
  const dateTimes = [reading.measuredAt, adminAt, residualReading?.measuredAt];
  return (
    dateTimes.every((dateTime) => !dateTime || isPlausibleInterval(dateTime, treatmentAt)) &&
    !(residualReading && isResidualAboveMeasurement(convertReading(reading), convertReading(residualReading)))
  );
}

/** Returns null unless `record` is a case whose figures can all be calculated. */
export function parseCase(record: unknown): Case | null {
  const { data: parsedCase } = caseSchema.safeParse(record);
  const isConsistent =
    parsedCase !== undefined &&
    parsedCase.territories.every(isTerritoryConsistent) &&
    isOrderConsistent(parsedCase) &&
    Object.values(parsedCase.assays).every((assay) => isAssayConsistent(assay, parsedCase.treatmentAt));
  return isConsistent ? parsedCase : null;
}
