import {
  calculateDecayOverHours,
  calculatePlan,
  calculateTerritory,
  formatActivity,
  formatDose,
  formatFixed,
  HALF_LIFE_HOURS,
  PRODUCT_CONSTANTS,
  WARNING_THRESHOLDS,
  type PlanInput,
} from '@yttria/dosimetry';
import { EXAMPLE_CASE_ID } from './create-example-case';
import { EXAMPLE_GLASS_INPUT, EXAMPLE_RESIN_INPUT, EXAMPLE_SEGMENT } from './example-inputs';

export interface TutorialStep {
  route: string;
  /** The name of the `Anchor` around the control that the step describes. */
  anchor: string;
  title: string;
  text: string;
}

export interface Chapter {
  number: number;
  title: string;
  subtitle: string;
  example: PlanInput;
  /** Whether the example has an order and appears in the case list. */
  isExampleSaved: boolean;
  steps: TutorialStep[];
}

const SEGMENT_ROUTE = `/territory/${EXAMPLE_SEGMENT.id}`;
const SUMMARY_ROUTE = `/case/${EXAMPLE_CASE_ID}`;
const { resinVialGBq, resinVialMl } = PRODUCT_CONSTANTS.resin;
const glassPlan = calculatePlan(EXAMPLE_GLASS_INPUT);
const resinPlan = calculatePlan(EXAMPLE_RESIN_INPUT);

function formatSegmentActivity(lungShuntPct: number): string {
  return formatActivity(
    calculateTerritory(EXAMPLE_SEGMENT, { ...EXAMPLE_GLASS_INPUT, lungShuntPct }).activityGBq,
  );
}

export const CHAPTERS: readonly Chapter[] = [
  {
    number: 1,
    title: 'Calculating an activity',
    subtitle: 'Volumes, dose and lung shunt',
    example: EXAMPLE_GLASS_INPUT,
    isExampleSaved: false,
    steps: [
      {
        route: '/',
        anchor: 'territories',
        title: 'Start with the territories',
        text: 'A territory is the liver fed from one catheter position. Each gets its own activity. Tap one to edit it.',
      },
      {
        route: SEGMENT_ROUTE,
        anchor: 'volumeAndDose',
        title: 'Enter volume and dose',
        text: 'Dose is energy per kilogram, so twice the volume or twice the dose needs twice the activity.',
      },
      {
        route: SEGMENT_ROUTE,
        anchor: 'model',
        title: 'Choose the model',
        text: 'Single-compartment spreads the dose evenly. Partition uses the T/N ratio to split it between tumour and normal liver.',
      },
      {
        route: SEGMENT_ROUTE,
        anchor: 'lungs',
        title: 'The shunt raises the activity',
        text: `${EXAMPLE_GLASS_INPUT.lungShuntPct} % of the spheres pass through to the lungs. To make up for them, this segment needs ${formatSegmentActivity(EXAMPLE_GLASS_INPUT.lungShuntPct)}, not ${formatSegmentActivity(0)}.`,
      },
      {
        route: SEGMENT_ROUTE,
        anchor: 'working',
        title: 'Check every step',
        text: 'Show working lists each formula with your numbers in it, so you can redo any line on a calculator.',
      },
      {
        route: '/',
        anchor: 'total',
        title: 'Read the total and lung dose',
        text: `Together the territories need ${formatActivity(glassPlan.totalActivityGBq)} and give the lungs ${formatDose(glassPlan.lungDoseGy)}. Above ${WARNING_THRESHOLDS.lungDoseGy} Gy this card turns red.`,
      },
    ],
  },
  {
    number: 2,
    title: 'Choosing a glass vial',
    subtitle: 'Calibration, decay and the grid',
    example: EXAMPLE_GLASS_INPUT,
    isExampleSaved: false,
    steps: [
      {
        route: '/',
        anchor: 'vialsButton',
        title: 'Open the vial picker',
        text: `This example needs ${formatActivity(glassPlan.totalActivityGBq)} on Wednesday. Vials shows what each size will have decayed to by then.`,
      },
      {
        route: '/vials/glass',
        anchor: 'gridCells',
        title: 'Read the grid',
        text: `A glass vial is given whole, so size and day set the dose. Shaded cells are within ${WARNING_THRESHOLDS.deviationWarningPct} %.`,
      },
      {
        route: '/vials/glass',
        anchor: 'calibrationWeek',
        title: 'Know the calibration week',
        text: `A vial holds its labeled size on its calibration Sunday, which starts week 1. The same size holds ${formatFixed(calculateDecayOverHours(-168), 2)} times as much in week 1 as in week 2.`,
      },
      {
        route: '/vials/glass',
        anchor: 'glassMode',
        title: 'Or let Yttria search',
        text: 'By date finds the smallest vial that is enough. Best fit combines up to three vials to land near the target.',
      },
      {
        route: '/vials/glass',
        anchor: 'glassSummary',
        title: 'Check the dose, then confirm',
        text: 'The dose that your vial really gives appears here. Nothing changes the case until you confirm the order.',
      },
    ],
  },
  {
    number: 3,
    title: 'Choosing a resin vial',
    subtitle: 'Ordering day and volume to draw',
    example: EXAMPLE_RESIN_INPUT,
    isExampleSaved: false,
    steps: [
      {
        route: '/',
        anchor: 'product',
        title: 'Switch to resin',
        text: `A resin vial holds ${resinVialGBq} GBq in ${resinVialMl} mL at calibration. You draw what you need, here ${formatActivity(resinPlan.totalActivityGBq)}.`,
      },
      {
        route: '/vials/resin',
        anchor: 'treatmentButton',
        title: 'Set the time of administration',
        text: `Activity halves every ${HALF_LIFE_HOURS} hours, about 1 % an hour, so a later treatment needs a larger draw.`,
      },
      {
        route: '/vials/resin',
        anchor: 'orderingDay',
        title: 'Match the ordering day',
        text: `Given three days before its calibration, a vial holds ${formatFixed(calculateDecayOverHours(-72), 2)} times the activity per mL, so you draw less. Use the date on the label.`,
      },
      {
        route: '/vials/resin',
        anchor: 'resinVolume',
        title: 'Read the volume',
        text: 'Volume is activity divided by activity per mL. A smaller draw gives the same dose with fewer spheres.',
      },
      {
        route: '/vials/resin',
        anchor: 'resinDraws',
        title: 'One draw for each territory',
        text: 'Draws are small, so read the µL figure: rounding to 0.1 mL can shift a dose by several per cent.',
      },
    ],
  },
  {
    number: 4,
    title: 'Saving a case',
    subtitle: 'Save, reopen and export',
    example: EXAMPLE_GLASS_INPUT,
    isExampleSaved: true,
    steps: [
      {
        route: '/',
        anchor: 'label',
        title: 'Label the case',
        text: 'The label is how you find it again. It also names the PDF, so prefer a case number to a patient’s name.',
      },
      {
        route: '/',
        anchor: 'saveButton',
        title: 'Save it',
        text: 'Confirming an order does not save. Save stores the inputs and the vials together, on this phone only.',
      },
      {
        route: '/cases',
        anchor: `case:${EXAMPLE_CASE_ID}`,
        title: 'Find it in Cases',
        text: 'Tap to edit, swipe to delete, or use the round button for the summary. Changing an input clears the order.',
      },
      {
        route: SUMMARY_ROUTE,
        anchor: 'exportButton',
        title: 'Export one page',
        text: 'The PDF has the inputs, working and order, so that a colleague can check each figure without the app.',
      },
      {
        route: SUMMARY_ROUTE,
        anchor: 'duplicateButton',
        title: 'Duplicate for a second treatment',
        text: 'The copy keeps the inputs but never the vials: an order carried over to another lobe can overdose it.',
      },
    ],
  },
];
