import { type ReactNode, useRef, useState } from 'react';
import type { View } from 'react-native';

import type { Round } from '@/domain/types';

import { BottomSheet, SheetOption } from '../BottomSheet';
import { Button } from '../Button';
import { Row } from '../Layout';
import { ScorecardImage } from './ScorecardImage';
import { useRoundExport } from './useRoundExport';

interface ExportButtonsProps {
  round: Round;
  /** The screen's primary button, shown after Share and Print. */
  children?: ReactNode;
}

export function ExportButtons({ round, children }: ExportButtonsProps): ReactNode {
  const { busyOperation, shareImage, sharePdf, shareText, printRound } = useRoundExport(round);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const imageRef = useRef<View>(null);
  const isSharing = busyOperation === 'Sharing';

  function selectFormat(shareRound: () => void): void {
    setIsSheetVisible(false);
    shareRound();
  }

  function shareScorecardImage(): void {
    if (imageRef.current) {
      shareImage(imageRef.current);
    }
  }

  return (
    <Row>
      <Button
        isGridCell
        grows={!children}
        tone="tonal"
        icon="share-variant-outline"
        label="Share"
        isBusy={isSharing}
        onPress={() => setIsSheetVisible(true)}
      />
      <Button
        isGridCell
        grows={!children}
        tone="tonal"
        icon="printer-outline"
        label="Print"
        isBusy={busyOperation === 'Printing'}
        onPress={printRound}
      />
      {children}
      {/* Mounted with the sheet, so that it is laid out and its banner loaded before the capture. */}
      {(isSheetVisible || isSharing) && <ScorecardImage ref={imageRef} round={round} />}
      <BottomSheet
        title="Share this round"
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
      >
        <SheetOption
          icon="image-outline"
          title="Scorecard picture"
          subtitle="For Facebook, X and chats"
          onPress={() => selectFormat(shareScorecardImage)}
        />
        <SheetOption
          icon="file-pdf-box"
          title="PDF summary"
          subtitle="For mail and files"
          onPress={() => selectFormat(sharePdf)}
        />
        <SheetOption
          icon="text"
          title="Text summary"
          subtitle="Totals and every hole, as a message"
          onPress={() => selectFormat(shareText)}
        />
      </BottomSheet>
    </Row>
  );
}
