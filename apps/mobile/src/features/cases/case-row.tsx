import { router } from 'expo-router';
import { memo, useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { Case } from '../../store/cases/case-schema';
import { Anchor } from '../../ui/anchor';
import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { createRequiredContext } from '../../ui/create-required-context';
import { Figure } from '../../ui/figure';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { useIsNarrow } from '../../ui/use-font-scale';
import { summarizeCase } from './summarize-case';
import type { CaseActions } from './use-case-actions';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface RowContent {
  savedCase: Case;
  editCase: () => void;
  deleteCase: () => void;
}

/** The case bypasses the swipeable, whose gestures and animated views are costly to render again. */
const [RowContext, useRowContent] = createRequiredContext<RowContent>('RowContext');

function DeleteAction(): ReactNode {
  const { savedCase, deleteCase } = useRowContent();
  return (
    <View className="my-1.5 -ml-2 mr-margin justify-center rounded-card bg-result-danger">
      <Touchable
        aria-label={`Delete ${savedCase.label}`}
        onPress={deleteCase}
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

function CaseCard(): ReactNode {
  const { savedCase, editCase, deleteCase } = useRowContent();
  const isNarrow = useIsNarrow();
  const { subtitle, total, badges } = summarizeCase(savedCase);
  return (
    <Anchor name={`case:${savedCase.id}`} className="mx-margin my-1.5">
      <Card className="flex-row items-center pr-2.5">
        <Touchable
          aria-label={[savedCase.label, subtitle, total, ...badges.map(({ label }) => label)].join(', ')}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && deleteCase()}
          onPress={editCase}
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
              {badges.map((badge, index) => (
                <Badge key={index} {...badge} />
              ))}
            </View>
          </View>
          <Figure className="shrink-0">{total}</Figure>
        </Touchable>
        <IconButton
          icon="document"
          variant="subtle"
          accessibleName={`Summary and PDF of ${savedCase.label}`}
          onPress={() => router.navigate(`/case/${savedCase.id}`)}
        />
      </Card>
    </Anchor>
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

  // The list recycles rows, and a recycled row must not stay swiped.
  useEffect(() => {
    if (isSwiped.current) {
      swipeableRef.current?.close();
    }
  }, [savedCase.id]);

  function editCase(): void {
    if (!isSwiped.current) {
      void actions.editCase(savedCase);
    }
  }

  function deleteCase(): void {
    swipeableRef.current?.close();
    void actions.confirmAndDeleteCase(savedCase);
  }

  return (
    <RowContext value={{ savedCase, editCase, deleteCase }}>
      <Swipeable
        ref={swipeableRef}
        overshootRight={false}
        onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
        onSwipeableClose={() => (isSwiped.current = false)}
        renderRightActions={() => <DeleteAction />}
      >
        <CaseCard />
      </Swipeable>
    </RowContext>
  );
});
