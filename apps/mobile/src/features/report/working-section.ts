import {
  calculateDecayOverHours,
  formatDate,
  formatFixed,
  formatStep,
  formatValue,
  HALF_LIFE_HOURS,
  splitSubscripts,
  type CalculationStep,
  type GlassOrderResult,
  type OrderResult,
  type TerritoryResult,
} from '@yttria/dosimetry';
import escapeHtml from 'escape-html';
import minBy from 'lodash/minBy';
import uniq from 'lodash/uniq';
import { getLimitGroup, listCaseGroups, listPlanGroups, type StepGroup } from '../shared/step-groups';
import { createHeading, createParagraph, createParagraphs, joinBlocks, type Block } from './report-blocks';
import type { ReportContext } from './report-context';
import { getContentWidthPx, type ReportLayout } from './report-layouts';
import { COLUMN_GAP_PX } from './report-styles';

function renderStep(step: CalculationStep): string {
  return splitSubscripts(formatStep(step))
    .map(({ text, isSubscript }) => (isSubscript ? `<sub>${text}</sub>` : text))
    .join('');
}

function renderInlineGroup({ title, steps }: StepGroup): string {
  return `<b>${escapeHtml(title)}</b> ${steps.map(renderStep).join('; ')}.`;
}

function createListedGroup({ title, steps }: StepGroup, layout: ReportLayout, widthPx?: number): Block {
  const lines = [`<b>${escapeHtml(title)}</b>`, ...steps.map(renderStep)];
  const { html, heightPx } = joinBlocks(lines.map((line) => createParagraph(line, layout, widthPx)));
  return { html: `<div class="group">${html}</div>`, heightPx: heightPx + 2 * layout.cellPaddingPx };
}

/** Splits the groups where the two columns are most even. iOS does not print CSS columns reliably. */
function createTwoColumns(groups: StepGroup[], layout: ReportLayout): Block[] {
  const blocks = groups.map((group) =>
    createListedGroup(group, layout, (getContentWidthPx(layout) - COLUMN_GAP_PX) / 2),
  );
  const splits = blocks.map((_, index) => {
    const [left, right] = [joinBlocks(blocks.slice(0, index + 1)), joinBlocks(blocks.slice(index + 1))];
    return {
      html: `<div class="columns"><div>${left.html}</div><div>${right.html}</div></div>`,
      heightPx: Math.max(left.heightPx, right.heightPx),
    };
  });
  const shortestSplit = minBy(splits, (split) => split.heightPx);
  return shortestSplit ? [shortestSplit] : [];
}

function describeGlassDecay(order: GlassOrderResult): string {
  const factors = order.deliveries
    .flatMap((delivery) => delivery.vials)
    .map(
      ({ calibrationAt, elapsedHours }) =>
        `${formatDate(calibrationAt, 'dayMonth')} (${formatFixed(elapsedHours, 2)} h) ${formatValue(calculateDecayOverHours(elapsedHours), 'factor')}`,
    );
  return (
    '<b>Vials</b> Activity = size × decay; dose = target dose × activity / required activity; ' +
    `decay = exp(−ln 2 × t / ${HALF_LIFE_HOURS} h): ${uniq(factors).join('; ')}.`
  );
}

function describeOrderRule(order: OrderResult): string {
  return order.product === 'glass'
    ? describeGlassDecay(order)
    : '<b>Draws</b> Volume = the territory’s activity / activity per mL.';
}

/** No later line of a partition uses its whole perfused mass, so the page leaves that step out. */
function omitUnusedMass(territory: TerritoryResult): TerritoryResult {
  return {
    ...territory,
    steps: territory.steps.filter(({ symbol }) => territory.model === 'single' || symbol !== 'Mass'),
  };
}

function listReportGroups(context: ReportContext): StepGroup[] {
  const plan = { ...context.plan, territories: context.plan.territories.map(omitUnusedMass) };
  const groups = context.layout.hasVialSteps
    ? listCaseGroups({ ...context, plan })
    : [
        ...listPlanGroups(plan),
        { title: 'Order', steps: context.order?.steps ?? [] },
        getLimitGroup(context.warnings),
      ];
  return groups.filter((group) => group.steps.length > 0);
}

function layOutGroups(groups: StepGroup[], layout: ReportLayout): Block[] {
  switch (layout.workingColumnCount) {
    case 0:
      return createParagraphs(groups.map(renderInlineGroup), layout);
    case 1:
      return groups.map((group) => createListedGroup(group, layout));
    case 2:
      return createTwoColumns(groups, layout);
  }
}

export function createWorkingSection(context: ReportContext): Block {
  const { order, layout } = context;
  const rules = order && !layout.hasVialSteps ? [createParagraph(describeOrderRule(order), layout)] : [];
  return joinBlocks([
    createHeading('Working', layout),
    ...layOutGroups(listReportGroups(context), layout),
    ...rules,
  ]);
}
