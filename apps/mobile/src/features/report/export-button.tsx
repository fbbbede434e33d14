import { useRef, useState, type ReactNode } from 'react';
import { useServices } from '../../services/services-context';
import type { Case } from '../../store/cases/case-schema';
import { useAppSelector } from '../../store/hooks';
import { selectUse24h } from '../../store/prefs/prefs-slice';
import { Button } from '../../ui/button';
import { useShowToast } from '../../ui/toast';

/** The time that the share sheet needs to cover the button. Its promise can stay pending on iOS. */
const SHARE_SHEET_DELAY_MS = 800;

export function ExportButton({ savedCase }: { savedCase: Case }): ReactNode {
  const { pdfExporter, sharer, clock } = useServices();
  const showToast = useShowToast();
  const use24h = useAppSelector(selectUse24h);
  const [isRendering, setIsRendering] = useState(false);
  const isLocked = useRef(false);

  async function sharePdf(uri: string): Promise<void> {
    try {
      if ((await sharer.share(uri)) === 'cancelled') {
        showToast({ kind: 'info', message: 'Not shared' });
      }
    } catch {
      showToast({ kind: 'error', message: 'Could not open the share sheet. Try again.' });
    }
  }

  async function exportPdf(): Promise<void> {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setIsRendering(true);
    try {
      void sharePdf(await pdfExporter.export(savedCase, { use24h, exportedAt: clock.getNow() }));
      setTimeout(() => (isLocked.current = false), SHARE_SHEET_DELAY_MS);
    } catch {
      isLocked.current = false;
      showToast({ kind: 'error', message: 'Could not create the PDF. The case is unchanged; try again.' });
    }
    setIsRendering(false);
  }

  return (
    <Button
      label={isRendering ? 'Creating PDF…' : 'Export PDF'}
      icon="share"
      state={isRendering ? 'busy' : 'enabled'}
      onPress={exportPdf}
    />
  );
}
