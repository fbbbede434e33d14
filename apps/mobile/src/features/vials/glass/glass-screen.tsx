import {
  CUSTOM_GLASS_VIAL_SIZES_GBQ,
  formatDate,
  listCalibrationOptions,
  PRODUCT_CONSTANTS,
} from '@yttria/dosimetry';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useServices } from '../../../services/services-context';
import { createGlassOrder } from '../../../store/cases/create-order';
import { useAppSelector } from '../../../store/hooks';
import { selectPrefs } from '../../../store/prefs/prefs-slice';
import { Anchor } from '../../../ui/anchor';
import { Banner } from '../../../ui/banner';
import { Screen } from '../../../ui/screen';
import { SegmentedControl } from '../../../ui/segmented-control';
import { formatCount } from '../../shared/format-labels';
import { getLimitGroup, listOrderGroups } from '../../shared/step-groups';
import { TreatmentWindowCard } from '../../shared/treatment-window-card';
import { useConfirmLeave } from '../../shared/use-confirm-leave';
import { WarningList } from '../../shared/warning-list';
import { StepGroupList, WorkingCard } from '../../shared/working-card';
import { CalibrationCard } from '../calibration/calibration-card';
import { ScheduleQuestion } from '../calibration/schedule-question';
import { useElapsedHours } from '../calibration/use-elapsed-hours';
import { useOrderSchedule } from '../calibration/use-order-schedule';
import { PickerGate, type PickerProps } from '../picker-gate';
import { PickerHeader } from '../picker-header';
import { useConfirmOrder } from '../use-confirm-order';
import { assignVialIds } from './assign-vial-ids';
import { BestFitMode } from './best-fit-mode';
import { ByDateMode } from './by-date-mode';
import { ChosenVials } from './chosen-vials';
import { DecayGridMode } from './decay-grid-mode';
import { GlassFooter } from './glass-footer';
import { GlassOptionsCard } from './glass-options-card';
import { TargetSelector } from './target-selector';
import { useGlassPicker, type GlassPicker } from './use-glass-picker';

const MODE_OPTIONS = [
  { value: 'grid', label: 'Decay grid' },
  { value: 'target', label: 'By date' },
  { value: 'bestFit', label: 'Best fit' },
] as const;

const MODE_COMPONENTS = { grid: DecayGridMode, target: ByDateMode, bestFit: BestFitMode };

const UNCONFIRMED_ORDER_TEXT = {
  title: 'Leave without confirming?',
  message: 'The vials you chose here are not part of the case until you confirm the order.',
};

function PickerSteps({ picker }: { picker: GlassPicker }): ReactNode {
  const { mode, order, warnings, sundayCalibrations } = picker;
  const options =
    mode === 'target' ? listCalibrationOptions({ ...picker, calibrationDateTimes: sundayCalibrations }) : [];
  const optionGroups = options.map(({ calibrationAt, steps }) => ({
    title: `Calibration of ${formatDate(calibrationAt, 'dayMonth')}`,
    steps,
  }));
  const orderGroups = order.vialCount > 0 ? [...listOrderGroups(order), getLimitGroup(warnings)] : [];
  return <StepGroupList groups={[...optionGroups, ...orderGroups]} />;
}

function ChosenOrderDetails({ picker }: { picker: GlassPicker }): ReactNode {
  const { mode, order, treatmentAt, timeZone } = picker;
  return (
    <>
      {mode !== 'bestFit' && <ChosenVials picker={picker} />}
      {order.isComplete && (
        <TreatmentWindowCard deliveries={order.deliveries} treatmentAt={treatmentAt} timeZone={timeZone} />
      )}
      <GlassOptionsCard picker={picker} />
    </>
  );
}

function GlassPickerView({ plan, draft, initialOrder, isRecheck }: PickerProps): ReactNode {
  const { timeZone } = draft;
  const { createId } = useServices();
  const hasCustomSizes = useAppSelector((state) => selectPrefs(state).useCustomVialSizes);
  const vialSizesGBq = hasCustomSizes ? CUSTOM_GLASS_VIAL_SIZES_GBQ : PRODUCT_CONSTANTS.glass.vialSizesGBq;
  const initialVials = initialOrder?.product === 'glass' ? initialOrder.vials : [];
  const orderSchedule = useOrderSchedule('glass', initialVials[0]);
  const { schedule } = orderSchedule;
  const context = useMemo(
    () => ({ plan, timeZone, schedule, vialSizesGBq }),
    [plan, timeZone, schedule, vialSizesGBq],
  );
  const picker = useGlassPicker(context, draft.treatmentAt, initialVials);
  // The grid, the warnings and the footer render first. What lies further down follows.
  const deferredPicker = useDeferredValue<GlassPicker | null>(picker, null);
  const { mode, treatmentAt, excludedCount } = picker;
  const ModeComponent = MODE_COMPONENTS[mode];
  const hoursField = useElapsedHours(
    picker.calibrationAt,
    treatmentAt,
    timeZone,
    picker.setTreatmentAtFromHours,
  );
  const confirmOrder = useConfirmOrder(plan, orderSchedule, hoursField);
  const [orderOnMount] = useState(draft.vialOrder);
  const isOrderConfirmed = draft.vialOrder !== orderOnMount;
  useConfirmLeave(picker.hasUnconfirmedChoices && !isOrderConfirmed, UNCONFIRMED_ORDER_TEXT);

  function confirmVials(): void {
    const attachedVials = isRecheck || treatmentAt !== draft.treatmentAt ? [] : initialVials;
    void confirmOrder(
      createGlassOrder(assignVialIds(picker.vials, attachedVials, createId), treatmentAt),
      treatmentAt,
    );
  }

  return (
    <Screen
      header={
        <PickerHeader
          title="Glass vials"
          treatmentAt={treatmentAt}
          timeZone={timeZone}
          onChangeTreatmentAt={picker.setTreatmentAt}
        />
      }
      footer={<GlassFooter picker={picker} onConfirm={confirmVials} />}
    >
      <Anchor name="glassMode">
        <SegmentedControl
          accessibleName="Mode"
          options={MODE_OPTIONS}
          value={mode}
          onChange={picker.setMode}
        />
      </Anchor>
      {mode !== 'bestFit' && <TargetSelector picker={picker} />}
      {excludedCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(excludedCount, 'vial')} left out.`}
          message="The calibration cannot be used for this treatment date. Choose again."
        />
      )}
      <ModeComponent picker={picker} />
      <WarningList warnings={picker.warnings} />
      <ScheduleQuestion {...orderSchedule} />
      {deferredPicker && (
        <>
          <ChosenOrderDetails picker={deferredPicker} />
          <CalibrationCard
            orderSchedule={orderSchedule}
            calibrationAt={picker.calibrationAt}
            timeZone={timeZone}
            hoursField={hoursField}
          />
          <WorkingCard>
            <PickerSteps picker={deferredPicker} />
          </WorkingCard>
        </>
      )}
    </Screen>
  );
}

export function GlassScreen(): ReactNode {
  return <PickerGate product="glass" Picker={GlassPickerView} />;
}
