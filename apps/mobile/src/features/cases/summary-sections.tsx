import {
  formatActivity,
  formatInput,
  listAssayItems,
  listPlannedDoses,
  type OrderResult,
  type Plan,
  type TerritoryResult,
  type TreatmentCheck,
} from '@yttria/dosimetry';
import { router } from 'expo-router';
import uniq from 'lodash/uniq';
import type { ReactNode } from 'react';
import type { Case } from '../../store/cases/case-schema';
import { ListCard } from '../../ui/list-card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Tile } from '../../ui/tile';
import { DeviationBadge } from '../shared/deviation-badge';
import {
  COMPARTMENT_PREFIXES,
  formatActivityAndDoses,
  formatCheckTotal,
  formatDoses,
  formatZonedDateTime,
  listAssayLines,
  NO_OVERLAP_NOTE,
} from '../shared/format-labels';
import { OrderRows } from '../shared/order-rows';
import { useCaseClock } from '../shared/use-case-clock';

export function OrderSummary({
  savedCase,
  order,
}: {
  savedCase: Case;
  order: OrderResult | null;
}): ReactNode {
  const { formatClocks } = useCaseClock(savedCase.timeZone);
  if (order === null) {
    return (
      <Section title="Vial order">
        <ListCard>
          <ListRow
            leading={<Tile content="vial" />}
            title="No vials chosen"
            subtitle="Tap Edit, then Vials, to add an order."
          />
        </ListCard>
      </Section>
    );
  }

  return (
    <Section
      title="Vial order"
      footnote={`Calibration ${uniq(listAssayItems(order).map(formatClocks)).join('; ')}`}
    >
      <ListCard>
        <OrderRows order={order} />
        <ListRow
          title="Treatment-day check"
          titleColor="primary"
          onPress={() => router.navigate(`/case/${savedCase.id}/assay`)}
        />
      </ListCard>
    </Section>
  );
}

export function CheckSummary({ check, use24h }: { check: TreatmentCheck; use24h: boolean }): ReactNode {
  return (
    <Section title="Treatment day" footnote={formatCheckTotal(check)}>
      <ListCard>
        {check.items.map((item) => (
          <ListRow
            key={`reading:${item.id}`}
            title={`Reading for ${item.name}`}
            subtitle={listAssayLines(item.assay, use24h).join('\n')}
            badge={<DeviationBadge deviation={item} />}
          />
        ))}
        {check.deliveries.map((delivery) => (
          <ListRow
            key={`delivery:${delivery.territoryId}`}
            title={`Delivered to ${delivery.name}`}
            subtitle={formatActivityAndDoses(delivery)}
            badge={<DeviationBadge deviation={delivery} />}
          />
        ))}
      </ListCard>
    </Section>
  );
}

function describeTerritory(territory: TerritoryResult): string {
  const { model, perfusedVolumeMl, tumourVolumeMl, tnRatio, doseTarget, targetDoseGy } = territory;
  const target = `Target ${COMPARTMENT_PREFIXES[doseTarget]}${targetDoseGy} Gy`;
  if (model === 'single') {
    return `Single-compartment\n${perfusedVolumeMl} mL\n${target}`;
  }
  const otherDose = formatDoses(listPlannedDoses(territory).slice(1));
  return `Partition · T/N ${tnRatio}\n${perfusedVolumeMl} mL · tumour ${tumourVolumeMl} mL\n${target}\nGives ${otherDose}`;
}

export function PlanSummary({
  savedCase,
  plan,
  use24h,
}: {
  savedCase: Case;
  plan: Plan;
  use24h: boolean;
}): ReactNode {
  const { treatmentAt, timeZone, lungShuntPct, lungMassKg, priorLungDoseGy, residualPct } = savedCase;
  return (
    <Section title="Plan" footnote={NO_OVERLAP_NOTE}>
      <ListCard>
        {plan.territories.map((territory, index) => (
          <ListRow
            key={territory.id}
            leading={<Tile content={index + 1} />}
            title={territory.name}
            subtitle={describeTerritory(territory)}
            value={formatActivity(territory.activityGBq)}
            detail={formatActivity(territory.activityGBq, 'mCi')}
          />
        ))}
        <ListRow title="Lung shunt" value={`${formatInput(lungShuntPct)} %`} />
        <ListRow title="Lung mass" value={`${formatInput(lungMassKg, 1)} kg`} />
        <ListRow title="Earlier lung dose" value={`${formatInput(priorLungDoseGy)} Gy`} />
        <ListRow title="Expected residual" value={`${formatInput(residualPct)} %`} />
        <ListRow title="Treatment" subtitle={formatZonedDateTime(treatmentAt, timeZone, use24h)} />
      </ListCard>
    </Section>
  );
}
