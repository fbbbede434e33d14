import type { UnknownAction } from '@reduxjs/toolkit';
import { View } from 'react-native';
import { selectDraft, selectHasCheck, selectOrderResult } from '../../store/draft/draft-selectors';
import { setCheckRemovalConfirmed } from '../../store/draft/draft-slice';
import { useAppStore } from '../../store/hooks';
import { useConfirm } from '../../ui/confirm-sheet';
import { OrderRows } from '../shared/order-rows';

const CLEAR_ORDER_MESSAGE =
  'These vials were chosen for the current values. Changing a value clears the order. You can re-check the same vials afterwards.';
const CHECK_REMOVAL_MESSAGE = ' The treatment-day check goes with the order, and is removed when you save.';
/** A longer list would push the sheet's buttons off the screen. */
const MAX_LISTED_DELIVERY_COUNT = 2;

/** Dispatches a change of input, after asking if it would clear an order. Resolves to whether it did. */
export function useChangeInput(): (action: UnknownAction) => Promise<boolean> {
  const store = useAppStore();
  const confirm = useConfirm();

  async function confirmClearOrder(): Promise<boolean> {
    const order = selectOrderResult(store.getState());
    const hasCheck = selectHasCheck(store.getState());
    const isConfirmed = await confirm({
      title: 'Clear the vial order?',
      message: CLEAR_ORDER_MESSAGE + (hasCheck ? CHECK_REMOVAL_MESSAGE : ''),
      content: order && order.deliveries.length <= MAX_LISTED_DELIVERY_COUNT && (
        <View className="rounded-card bg-surface-muted px-3">
          <OrderRows order={order} />
        </View>
      ),
      confirmLabel: 'Change and clear order',
      cancelLabel: 'Keep order',
    });
    if (isConfirmed && hasCheck) {
      store.dispatch(setCheckRemovalConfirmed(true));
    }
    return isConfirmed;
  }

  return async (action) => {
    const isAllowed = selectDraft(store.getState()).vialOrder === null || (await confirmClearOrder());
    if (isAllowed) {
      store.dispatch(action);
    }
    return isAllowed;
  };
}
