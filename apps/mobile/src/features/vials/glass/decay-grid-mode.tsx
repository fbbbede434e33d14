import {
  buildDecayGrid,
  formatDate,
  isSundayDate,
  WARNING_THRESHOLDS,
  type DecayGrid,
  type DecayGridCell,
  type OrderTarget,
} from '@yttria/dosimetry';
import chunk from 'lodash/chunk';
import minBy from 'lodash/minBy';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDeepCompareMemo } from 'use-deep-compare';
import useLatestCallback from 'use-latest-callback';
import { Anchor } from '../../../ui/anchor';
import { Banner } from '../../../ui/banner';
import { Card } from '../../../ui/card';
import { Chip } from '../../../ui/chip';
import { playHaptic } from '../../../ui/haptics';
import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { COMPARTMENT_PREFIXES } from '../../shared/format-labels';
import { formatGapMessage, useCaseClock } from '../../shared/use-case-clock';
import { CalibrationStepper } from './calibration-stepper';
import { GridTable } from './grid-table';
import { useConfirmMove } from './use-confirm-move';
import type { GlassPicker } from './use-glass-picker';

/** The 35 custom sizes are paged so that the day headers stay in view. */
const MAX_ROW_COUNT = 9;

function GridLegend({ target, hasOtherVials }: { target: OrderTarget; hasOtherVials: boolean }): ReactNode {
  const detailUnit = target.territory
    ? `${COMPARTMENT_PREFIXES[target.territory.doseTarget]}Gy`
    : '% from total';
  return (
    <View className="mt-1.5 flex-row flex-wrap items-center gap-1 border-t border-border px-gap py-2.5">
      <View className="h-3.5 w-3.5 rounded border border-primary bg-primary-subtle" />
      <Text variant="small" color="foreground-muted" className="mr-2">
        {`Within ${WARNING_THRESHOLDS.deviationWarningPct} %`}
      </Text>
      <Icon name="star" size="tiny" color="primary" />
      <Text variant="small" color="foreground-muted" className="grow">
        Nearest
      </Text>
      <Text variant="small" color="foreground-muted">
        {hasOtherVials ? `GBq of this vial, then ${detailUnit} of all vials` : `GBq, then ${detailUnit}`}
      </Text>
    </View>
  );
}

function findClosestSizeGBq(grid: DecayGrid): number | undefined {
  const plannedCells = grid.columns.find((column) => column.isPlannedDay)?.cells;
  return minBy(plannedCells, (cell) => Math.abs(cell.deviationPct))?.nominalGBq;
}

function GridContent({ picker, calibrationAt }: { picker: GlassPicker; calibrationAt: string }): ReactNode {
  const { target, treatmentAt, timeZone, vialSizesGBq, otherVials, editedVial } = picker;
  const confirmMove = useConfirmMove(treatmentAt);
  const [pageSizeGBq, setPageSizeGBq] = useState<number>();

  // The grid and the press handler keep their identity across a tap, so only two cells render again.
  const gridInput = { target, calibrationAt, treatmentAt, timeZone, vialSizesGBq, otherVials };
  const grid = useDeepCompareMemo(() => buildDecayGrid(gridInput), [gridInput]);
  const chooseCell = useLatestCallback(async (cell: DecayGridCell) => {
    playHaptic('selection');
    if (cell.treatmentAt === treatmentAt || (await confirmMove(cell.treatmentAt))) {
      picker.chooseVial(cell.nominalGBq, calibrationAt, cell.treatmentAt);
    }
  });

  const selectedSizeGBq = editedVial?.calibrationAt === calibrationAt ? editedVial.nominalGBq : undefined;
  const visibleSizeGBq = pageSizeGBq ?? selectedSizeGBq ?? findClosestSizeGBq(grid);
  const pages = useMemo(() => chunk(vialSizesGBq, MAX_ROW_COUNT), [vialSizesGBq]);
  const findPage = (sizeGBq: number | undefined): number[] | undefined =>
    pages.find((page) => page.some((size) => size === sizeGBq));
  const visiblePage = findPage(visibleSizeGBq) ?? pages[0] ?? [];

  return (
    <>
      {pages.length > 1 && (
        <View
          role="radiogroup"
          aria-label="Vial sizes in GBq"
          className="flex-row flex-wrap gap-x-1 px-2 pt-1"
        >
          {pages.map((page) => (
            <Chip
              key={page[0]}
              label={`${page[0]}–${page.at(-1)}`}
              icon={page === findPage(grid.nearestCell?.nominalGBq) ? 'star' : undefined}
              iconDescription="has the nearest vial"
              isSelected={page === visiblePage}
              onPress={() => setPageSizeGBq(page[0])}
              isStretched
            />
          ))}
        </View>
      )}
      <Anchor name="gridCells" className="mt-1.5">
        <GridTable
          grid={grid}
          sizesGBq={visiblePage}
          selectedSizeGBq={selectedSizeGBq}
          onPressCell={chooseCell}
        />
      </Anchor>
      <GridLegend target={target} hasOtherVials={otherVials.length > 0} />
      {editedVial && selectedSizeGBq === undefined && (
        <Text
          variant="caption"
          color="warning"
          className="px-gap pb-3"
        >{`The chosen vial is still that of ${formatDate(editedVial.calibrationAt, 'dayMonth')}. Tap a cell to use this date.`}</Text>
      )}
      {!grid.columns.some((column) => column.isPlannedDay) && (
        <Text variant="caption" color="warning" className="px-gap pb-3">
          The planned day, {formatDate(treatmentAt)}, is outside these 13 days.
        </Text>
      )}
    </>
  );
}

/** Mode A. */
export function DecayGridMode({ picker }: { picker: GlassPicker }): ReactNode {
  const { calibrationAt, calibrationDate, schedule } = picker;
  const { use24h } = useCaseClock(picker.timeZone);
  return (
    <>
      <Card className="">
        <CalibrationStepper picker={picker} />
        {calibrationAt === null ? (
          <Text role="alert" color="danger" className="p-card">
            {formatGapMessage(`${calibrationDate}T${schedule.time}`, schedule.timeZone, use24h)}
          </Text>
        ) : (
          <GridContent picker={picker} calibrationAt={calibrationAt} />
        )}
      </Card>
      {!isSundayDate(calibrationDate) && (
        <Banner
          tone="info"
          message="Glass vials are normally calibrated on a Sunday. Check this date against the label."
        />
      )}
    </>
  );
}
