import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import type { Case } from '../../store/cases/case-schema';
import { selectCaseById } from '../../store/cases/case-selectors';
import { useAppSelector } from '../../store/hooks';
import { selectIsSaving } from '../../store/persistence/storage-slice';
import { UnavailableScreen } from '../shared/unavailable-screen';

/** Renders `Content` with the saved case that the route names. */
export function CaseGate({ Content }: { Content: ComponentType<{ savedCase: Case }> }): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const savedCase = useAppSelector((state) => selectCaseById(state, id));
  const isDeletePending = useAppSelector(selectIsSaving);
  if (savedCase) {
    return <Content key={id} savedCase={savedCase} />;
  }
  return (
    !isDeletePending && (
      <UnavailableScreen
        headerTitle="Case"
        title="Case not found"
        message="It may have been deleted from this phone."
        destination="Cases"
      />
    )
  );
}
