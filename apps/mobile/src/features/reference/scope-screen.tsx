import type { ReactNode } from 'react';
import { Banner } from '../../ui/banner';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { goBack } from '../shared/navigation';
import { NoteList, type Note } from './note-list';

const EXCLUSIONS: Note[] = [
  ['No dose advice', 'It recommends no dose. The absence of a warning is not an approval.'],
  ['No imaging or voxel dosimetry', 'Every value is typed in by hand. It reads no scans or files.'],
  ['No body-surface-area dosing', 'It offers the single-compartment and partition models only.'],
  ['No overlapping territories', 'Tissue fed from two catheter positions gets more dose than is shown.'],
  ['No ordering', 'Confirming an order records it in the case. Nothing is sent to a supplier.'],
];

const ASSUMPTIONS: Note[] = [
  [
    'Even, local absorption',
    'Spheres spread evenly within a compartment, stay there and give it all their energy.',
  ],
  [
    'One shunt for the case',
    'The same lung shunt applies to every territory, and nothing is shunted elsewhere.',
  ],
  [
    'Nominal vials',
    'A vial holds exactly its labeled activity at calibration. Measure the real one on the day.',
  ],
  [
    'Whole glass vials, exact resin draws',
    'A glass vial is infused whole. A resin vial is evenly mixed when it is drawn.',
  ],
];

export function ScopeScreen(): ReactNode {
  return (
    <Screen header={<Header title="What Yttria does not do" onBack={goBack} />}>
      <Banner
        tone="info"
        title="A second calculation, not a plan."
        message="Yttria is not a medical device. It works alongside treatment planning, not in place of it."
      />
      <NoteList title="Scope" notes={EXCLUSIONS} />
      <NoteList title="Assumptions" notes={ASSUMPTIONS} />
    </Screen>
  );
}
