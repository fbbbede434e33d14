import { formatDose, MAX_VIALS_PER_TERRITORY } from '@yttria/dosimetry';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '../../../ui/badge';
import { Icon } from '../../../ui/icon';
import { IconButton } from '../../../ui/icon-button';
import { ListCard } from '../../../ui/list-card';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { Tile } from '../../../ui/tile';
import { formatBothUnits, formatDoses, formatVialCalibration, joinParts } from '../../shared/format-labels';
import type { GlassPicker } from './use-glass-picker';

/** The vials of the target being edited, with the controls that add and remove them. */
export function ChosenVials({ picker }: { picker: GlassPicker }): ReactNode {
  const { delivery, order, vialIndex } = picker;
  if (!delivery) {
    return null;
  }

  const { vials } = delivery;
  const isAdding = vialIndex === vials.length;
  const hasSeveralRows = vials.length > 1 || isAdding;
  const lungDose = `lung ${formatDose(order.lungDoseGy)}${order.isComplete ? '' : ' so far'}`;

  return (
    <Section
      title={`Vials for ${delivery.name}`}
      footnote={`Dose: ${joinParts([formatDoses(delivery.doses), lungDose])}`}
    >
      <ListCard>
        {vials.map((vial, index) => (
          <View key={index} className="-mr-2 flex-row items-center">
            <View className="flex-1">
              <ListRow
                leading={<Tile content="vial" />}
                title={`${vial.nominalGBq} GBq · ${formatVialCalibration(vial)}`}
                subtitle={formatBothUnits(vial.activityAtTreatmentGBq)}
                trailing={hasSeveralRows && index === vialIndex && <Badge label="Editing" tone="neutral" />}
                hasChevron={false}
                onPress={hasSeveralRows ? () => picker.editVial(index) : undefined}
              />
            </View>
            {vials.length > 1 && (
              <IconButton
                icon="close"
                accessibleName={`Remove vial ${index + 1}`}
                onPress={() => picker.removeVial(index)}
              />
            )}
          </View>
        ))}
        {isAdding && (
          <View className="-mr-2">
            <ListRow
              leading={<Tile content="plus" />}
              title={`Choose vial ${vialIndex + 1} above`}
              subtitle="Doses shown include the vials listed here"
              trailing={
                <IconButton
                  icon="close"
                  accessibleName="Cancel the added vial"
                  onPress={() => picker.editVial(0)}
                />
              }
            />
          </View>
        )}
        {!isAdding && vials.length < MAX_VIALS_PER_TERRITORY && (
          <ListRow
            leading={<Icon name="plus" color="primary" />}
            title="Add another vial"
            titleColor="primary"
            hasChevron={false}
            onPress={() => picker.editVial(vials.length)}
          />
        )}
      </ListCard>
    </Section>
  );
}
