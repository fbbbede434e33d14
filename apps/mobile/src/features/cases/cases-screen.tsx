import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Case } from '../../store/cases/case-schema';
import { selectCases, selectMatchingCases } from '../../store/cases/case-selectors';
import { useAppSelector } from '../../store/hooks';
import { EmptyState } from '../../ui/empty-state';
import { Header } from '../../ui/header';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { SIZES } from '../../ui/tokens';
import { useSearchQuery } from '../../ui/use-search-query';
import { goToTab } from '../shared/navigation';
import { StorageNotice } from '../shared/storage-notice';
import { CaseRow } from './case-row';
import { useCaseActions, type CaseActions } from './use-case-actions';

function CaseList({ actions }: { actions: CaseActions }): ReactNode {
  const listRef = useRef<FlashListRef<Case>>(null);
  const { text, setText, query } = useSearchQuery();
  const cases = useAppSelector((state) => selectMatchingCases(state, query));

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <>
      <View className="gap-gap px-margin pb-1.5 pt-gap">
        <StorageNotice />
        <SearchField placeholder="Search by label" value={text} onChangeText={setText} />
      </View>
      <FlashList
        ref={listRef}
        data={cases}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <CaseRow savedCase={item} actions={actions} />}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title="No case matches"
            message={`No label contains “${query.trim()}”.`}
            action={{ label: 'Show all cases', onPress: () => setText('') }}
          />
        }
        // By default the list holds its position, which would hide a newly saved case above the top edge.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom: SIZES.gap }}
      />
    </>
  );
}

export function CasesScreen(): ReactNode {
  const actions = useCaseActions();
  const lastSavedId = useAppSelector((state) => selectCases(state)[0]?.id);
  const header = (
    <Header
      title="Cases"
      trailing={
        <IconButton icon="plus" variant="primary" accessibleName="New case" onPress={actions.startCase} />
      }
    />
  );

  if (lastSavedId === undefined) {
    return (
      <Screen header={header}>
        <StorageNotice />
        <EmptyState
          icon="folder"
          title="No saved cases yet — create one in Calculate."
          message="Cases stay on this phone."
          action={{ label: 'Go to Calculate', onPress: () => goToTab('/') }}
        />
      </Screen>
    );
  }

  return (
    <View className="flex-1 bg-background">
      {header}
      {/* The key clears an earlier search, which could hide a case that has just been saved. */}
      <CaseList key={lastSavedId} actions={actions} />
    </View>
  );
}
