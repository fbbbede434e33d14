import { formatDate, getLocalDate, type GlassProposal } from '@yttria/dosimetry';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../ui/button';
import { DividedList } from '../../../ui/divided-list';
import { ListRow } from '../../../ui/list-row';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { DeviationBadge } from '../../shared/deviation-badge';
import { formatCount, joinParts } from '../../shared/format-labels';

interface OtherDaysSheetProps {
  proposals: GlassProposal[];
  plannedAt: string;
  onClose: (treatmentAt: string | null) => void;
}

export function OtherDaysSheet({ proposals, plannedAt, onClose }: OtherDaysSheetProps): ReactNode {
  return (
    <Sheet title="Other days" onDismiss={() => onClose(null)}>
      <Text color="foreground-muted">
        {proposals.length > 0
          ? 'The best fit on each weekday, with the largest difference from any target.'
          : 'Every weekday within a week of the treatment is in the past.'}
      </Text>
      <View>
        <DividedList>
          {proposals.map(({ treatmentAt, vials, worstDeviation }) => {
            const isPlannedDay = getLocalDate(treatmentAt) === getLocalDate(plannedAt);
            return (
              <ListRow
                key={treatmentAt}
                title={formatDate(treatmentAt, 'dayMonth')}
                subtitle={joinParts([
                  worstDeviation ? formatCount(vials.length, 'vial') : 'No vials reach the activity',
                  isPlannedDay && 'planned day',
                ])}
                trailing={worstDeviation && <DeviationBadge deviation={worstDeviation} />}
                onPress={() => onClose(isPlannedDay ? null : treatmentAt)}
              />
            );
          })}
        </DividedList>
      </View>
      <Button label="Keep the planned day" variant="secondary" onPress={() => onClose(null)} />
    </Sheet>
  );
}
