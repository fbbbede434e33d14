import {
  evaluateCase,
  formatActivity,
  formatDate,
  hasDangerWarning,
  type CaseResult,
} from '@yttria/dosimetry';
import { router } from 'expo-router';
import { memo, useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { Case } from '../../store/cases/case-schema';
import { Anchor } from '../../ui/anchor';
import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { Figure } from '../../ui/figure';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import type { Tone } from '../../ui/tones';
import { Touchable } from '../../ui/touchable';
import { useIsNarrow } from '../../ui/use-font-scale';
import { formatCount, joinParts, PRODUCT_LABELS } from '../shared/format-labels';
import type { CaseActions } from './use-case-actions';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

function listBadges({ order, warnings }: CaseResult): { label: string; tone: Tone }[] {
  const vialCount = order?.product === 'glass' ? order.vialCount : order?.vialsNeeded;
  const orderBadge =
    vialCount === undefined
      ? { label: 'No vials yet', tone: 'neutral' as const }
      : { label: `${formatCount(vialCount, 'vial')} chosen`, tone: 'positive' as const };
  if (warnings.length === 0) {
    return [orderBadge];
  }
  return [
    orderBadge,
    {
      label: formatCount(warnings.length, 'warning'),
      tone: hasDangerWarning(warnings) ? 'danger' : 'warning',
    },
  ];
}

function DeleteAction({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <View className="my-1.5 -ml-2 mr-margin justify-center rounded-card bg-result-danger">
      <Touchable
        aria-label={`Delete ${label}`}
        onPress={onPress}
        className="w-20 grow justify-center"
        surfaceClassName="items-center gap-1"
      >
        <Icon name="trash" color="result-danger-foreground" />
        <Text variant="caption" font="semibold" color="result-danger-foreground">
          Delete
        </Text>
      </Touchable>
    </View>
  );
}

export const CaseRow = memo(function CaseRow({
  savedCase,
  actions,
}: {
  savedCase: Case;
  actions: CaseActions;
}): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwiped = useRef(false);
  const isNarrow = useIsNarrow();
  const result = evaluateCase(savedCase);
  const badges = listBadges(result);
  const subtitle = joinParts([PRODUCT_LABELS[savedCase.product], formatDate(savedCase.treatmentAt)]);
  const total = formatActivity(result.plan.totalActivityGBq);

  // The list recycles rows, and a recycled row must not stay swiped.
  useEffect(() => {
    if (isSwiped.current) {
      swipeableRef.current?.close();
    }
  }, [savedCase.id]);

  async function deleteCase(): Promise<void> {
    swipeableRef.current?.close();
    await actions.confirmAndDeleteCase(savedCase);
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
      onSwipeableClose={() => (isSwiped.current = false)}
      renderRightActions={() => <DeleteAction label={savedCase.label} onPress={deleteCase} />}
    >
      <Anchor name={`case:${savedCase.id}`} className="mx-margin my-1.5">
        <Card className="flex-row items-center pr-2.5">
          <Touchable
            aria-label={[savedCase.label, subtitle, total, ...badges.map(({ label }) => label)].join(', ')}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && deleteCase()}
            onPress={() => !isSwiped.current && actions.editCase(savedCase)}
            className="flex-1"
            surfaceClassName={`gap-x-2 gap-y-1.5 py-gap pl-card pr-2 ${isNarrow ? '' : 'flex-row items-center'}`}
          >
            <View className="shrink grow">
              <Text variant="label" numberOfLines={2}>
                {savedCase.label}
              </Text>
              <Text variant="caption" color="foreground-muted">
                {subtitle}
              </Text>
              <View className="mt-1.5 flex-row flex-wrap gap-1.5">
                {badges.map((badge) => (
                  <Badge key={badge.label} {...badge} />
                ))}
              </View>
            </View>
            <Figure>{total}</Figure>
          </Touchable>
          <IconButton
            icon="document"
            variant="subtle"
            accessibleName={`Summary and PDF of ${savedCase.label}`}
            onPress={() => router.navigate(`/case/${savedCase.id}`)}
          />
        </Card>
      </Anchor>
    </Swipeable>
  );
});
