import { FlashList } from '@shopify/flash-list';
import { use, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../../services/services-context';
import { DialogClosingContext } from '../../../ui/dialog-host';
import { EmptyState } from '../../../ui/empty-state';
import { Header } from '../../../ui/header';
import { Icon } from '../../../ui/icon';
import { ListRow } from '../../../ui/list-row';
import { SearchField } from '../../../ui/search-field';
import { SIZES } from '../../../ui/tokens';
import { useBackHandler } from '../../../ui/use-back-handler';
import { useSearchQuery } from '../../../ui/use-search-query';
import { filterTimeZones, findKnownName, listTimeZones, type TimeZoneEntry } from './time-zone-search';

interface TimeZoneDialogProps {
  selectedTimeZone: string;
  onClose: (timeZone: string | null) => void;
}

function TimeZoneRow({
  entry,
  selectedTimeZone,
  onClose,
}: TimeZoneDialogProps & { entry: TimeZoneEntry }): ReactNode {
  const name = findKnownName(entry);
  return (
    <View className="border-b border-border">
      <ListRow
        title={entry.title}
        subtitle={name === undefined ? 'Not known to this phone' : entry.subtitle}
        trailing={name === selectedTimeZone && <Icon name="check" color="primary" />}
        hasChevron={false}
        onPress={name === undefined ? undefined : () => onClose(name)}
      />
    </View>
  );
}

export function TimeZoneDialog(props: TimeZoneDialogProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { clock } = useServices();
  const [entries] = useState(() => listTimeZones([props.selectedTimeZone, clock.getTimeZone()]));
  const { text, setText, query } = useSearchQuery();
  const dismissDialog = (): void => props.onClose(null);
  useBackHandler(dismissDialog);
  if (use(DialogClosingContext)) {
    return null;
  }

  return (
    <View
      role="dialog"
      collapsable={false}
      aria-label="Time zone"
      onAccessibilityEscape={dismissDialog}
      className="flex-1 bg-background"
    >
      <Header title="Time zone" onBack={dismissDialog} />
      <View className="px-margin pb-1.5 pt-gap">
        <SearchField placeholder="Search by city or country" value={text} onChangeText={setText} />
      </View>
      <FlashList
        key={query}
        data={filterTimeZones(entries, query)}
        renderItem={({ item }) => <TimeZoneRow {...props} entry={item} />}
        ListEmptyComponent={
          <EmptyState
            icon="globe"
            title="No time zone matches"
            message="Try the nearest large city, or the country."
          />
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: SIZES.margin, paddingBottom: insets.bottom }}
      />
    </View>
  );
}
