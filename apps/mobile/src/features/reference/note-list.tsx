import type { ReactNode } from 'react';
import { ListCard } from '../../ui/list-card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';

export type Note = [heading: string, text: string];

export function NoteList({ title, notes }: { title: string; notes: readonly Note[] }): ReactNode {
  return (
    <Section title={title}>
      <ListCard>
        {notes.map(([heading, text]) => (
          <ListRow key={heading} title={heading} subtitle={text} />
        ))}
      </ListCard>
    </Section>
  );
}
