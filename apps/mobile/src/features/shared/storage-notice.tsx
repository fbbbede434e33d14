import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { ReadStatus } from '../../store/persistence/storage-adapter';
import { dismissStorageNotice } from '../../store/persistence/storage-slice';
import { retryRead } from '../../store/persistence/storage-thunks';
import { Banner } from '../../ui/banner';
import { useShowToast } from '../../ui/toast';
import { formatCount } from './format-labels';

interface Notice {
  title: string;
  message: string;
  canRetry: boolean;
}

const ROOT_NOTICES: Partial<Record<ReadStatus, Notice>> = {
  failed: {
    title: 'Your saved cases could not be read.',
    message: 'They have not been changed. You can calculate, but saving is off until they open.',
    canRetry: true,
  },
  newerVersion: {
    title: 'Your cases were saved by a newer Yttria.',
    message: 'Update the app to open them. You can calculate, but saving is off until they open.',
    canRetry: true,
  },
  recovered: {
    title: 'Your saved data was damaged.',
    message: 'Yttria has started afresh and kept a recovery copy of the damaged data on this phone.',
    canRetry: false,
  },
};

const UNREADABLE_DRAFT_NOTICE: Notice = {
  title: 'Your last draft could not be read.',
  message: 'Saved cases are not affected. Until it opens, save your work before you close the app.',
  canRetry: true,
};

const DRAFT_NOTICES: Partial<Record<ReadStatus, Notice>> = {
  failed: UNREADABLE_DRAFT_NOTICE,
  newerVersion: UNREADABLE_DRAFT_NOTICE,
  recovered: {
    title: 'Your last draft was damaged.',
    message: 'Saved cases are not affected.',
    canRetry: false,
  },
};

function getInvalidRecordNotice(recordCount: number): Notice | undefined {
  return recordCount === 0
    ? undefined
    : {
        title: `${formatCount(recordCount, 'saved case')} could not be opened.`,
        message: 'Nothing has been deleted, and your other cases are not affected.',
        canRetry: false,
      };
}

export function StorageNotice(): ReactNode {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const rootNotice = useAppSelector((state) => ROOT_NOTICES[state.storage.rootStatus]);
  const draftNotice = useAppSelector((state) => DRAFT_NOTICES[state.storage.draftStatus]);
  const invalidRecordCount = useAppSelector((state) => state.stored.cases.invalidRecords.length);
  const isDismissed = useAppSelector((state) => state.storage.isNoticeDismissed);

  async function retryStorageRead(): Promise<void> {
    if (!(await dispatch(retryRead()))) {
      showToast({
        kind: 'error',
        message: 'The stored data still cannot be opened. It has not been changed.',
      });
    }
  }

  const notice = [rootNotice, getInvalidRecordNotice(invalidRecordCount), draftNotice].find(
    (candidate) => candidate && (candidate.canRetry || !isDismissed),
  );
  if (!notice) {
    return null;
  }
  const action = notice.canRetry
    ? { label: 'Retry', onPress: retryStorageRead }
    : { label: 'Dismiss', onPress: () => dispatch(dismissStorageNotice()) };
  return <Banner tone="warning" title={notice.title} message={notice.message} actions={[action]} />;
}
