import type { ReactNode } from 'react';
import { Banner } from '../../../ui/banner';
import { SCHEDULE_QUESTION_TITLE, type OrderSchedule } from './use-order-schedule';

export function ScheduleQuestion({ question, acceptSchedule, editSchedule }: OrderSchedule): ReactNode {
  const actions = [
    { label: 'Yes, it matches', onPress: acceptSchedule },
    { label: 'No, change it', onPress: editSchedule },
  ];
  return (
    question !== null && (
      <Banner tone="info" title={SCHEDULE_QUESTION_TITLE} message={question} actions={actions} />
    )
  );
}
