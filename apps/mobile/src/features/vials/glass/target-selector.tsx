import { formatActivity, getTerritoryTarget, getWholeCaseTarget } from '@yttria/dosimetry';
import type { ReactNode } from 'react';
import { Banner } from '../../../ui/banner';
import { ChipScroller } from '../../../ui/chip-scroller';
import { Text } from '../../../ui/text';
import { formatBothUnits } from '../../shared/format-labels';
import type { GlassPicker } from './use-glass-picker';

export function TargetSelector({ picker }: { picker: GlassPicker }): ReactNode {
  const { plan, order, target } = picker;
  if (plan.territories.length === 1) {
    return (
      <Text variant="caption" font="medium" color="foreground-muted" className="-my-1 text-center">
        {target.name} needs {formatBothUnits(target.requiredActivityGBq)}
      </Text>
    );
  }

  const targets = [...plan.territories.map(getTerritoryTarget), getWholeCaseTarget(plan)];
  const options = targets.map(({ territoryId, name, requiredActivityGBq }) => ({
    value: territoryId,
    label: `${name} · ${formatActivity(requiredActivityGBq)}`,
    isDone: order.deliveries.some((delivery) => delivery.territoryId === territoryId),
  }));

  return (
    <>
      <ChipScroller
        accessibleName="Territory"
        options={options}
        doneDescription="has a vial"
        value={target.territoryId}
        onChange={picker.selectTarget}
      />
      {target.territoryId === null && (
        <Banner
          tone="info"
          message="A vial cannot be divided between catheter positions, so only the total is compared. Choosing one here replaces the vials of the territories."
        />
      )}
    </>
  );
}
