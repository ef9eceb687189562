import { useState } from 'react';
import type { View } from 'react-native';

import type { Round } from '@/domain/types';
import { useGolferName } from '@/hooks/queries';
import { useBlockTouches } from '@/hooks/useBlockTouches';
import { useRoundActions } from '@/hooks/useOpenRound';
import { useServices } from '@/hooks/useServices';
import type { ExportResult } from '@/services/export/exportService';
import { buildFileName } from '@/services/export/fileName';
import { buildFullRoundHtml, buildSummaryHtml } from '@/services/export/roundHtml';
import { buildSummaryText, buildSummaryTitle } from '@/services/export/summaryText';
import { showToast } from '@/services/toast';

type Operation = 'Sharing' | 'Printing';

const RESULT_MESSAGES: Record<Exclude<ExportResult, 'presented'>, string> = {
  cancelled: 'was cancelled.',
  unavailable: 'isn’t available on this phone.',
  failed: 'failed. Your round is unchanged, so you can try again.',
};

interface RoundExport {
  busyOperation: Operation | null;
  shareImage: (view: View) => void;
  sharePdf: () => void;
  shareText: () => void;
  printRound: () => void;
}

export function useRoundExport(round: Round): RoundExport {
  const { exportService } = useServices();
  const { saveChanges } = useRoundActions();
  const golferName = useGolferName();
  const blockTouches = useBlockTouches();
  const [busyOperation, setBusyOperation] = useState<Operation | null>(null);

  // Sharing is busy only until its content is prepared, because a share sheet may never report back.
  const onPrepared = (): void => setBusyOperation(null);

  function runExport(operation: Operation, sendContent: () => Promise<ExportResult>): void {
    blockTouches();
    setBusyOperation(operation);
    void saveChanges()
      .then(sendContent)
      .catch((): ExportResult => 'failed')
      .then((result) => {
        setBusyOperation(null);
        if (result !== 'presented') {
          showToast(`${operation} ${RESULT_MESSAGES[result]}`);
        }
      });
  }

  return {
    busyOperation,
    shareImage: (view) =>
      runExport('Sharing', () =>
        exportService.shareImage({ view, fileName: buildFileName(round, 'png'), onPrepared }),
      ),
    sharePdf: () =>
      runExport('Sharing', () =>
        exportService.sharePdf({
          html: buildSummaryHtml(round, golferName),
          fileName: buildFileName(round, 'pdf'),
          onPrepared,
        }),
      ),
    shareText: () =>
      runExport('Sharing', () => {
        onPrepared();
        return exportService.shareText({
          title: buildSummaryTitle(round),
          text: buildSummaryText(round),
        });
      }),
    printRound: () =>
      runExport('Printing', () =>
        exportService.printDocument(buildFullRoundHtml(round, golferName)),
      ),
  };
}
