import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { calculateNetPar, listScorePadCounts } from '@/domain/holeEdits';
import type { HoleScore } from '@/domain/scoring';
import { formatScoreName } from '@/format/scores';
import { useBlockTouches } from '@/hooks/useBlockTouches';
import { RADIUS } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useAppTheme';

export const SCORE_PAD_HEIGHT = 60;

interface ScorePadProps {
  ref?: Ref<View>;
  playerName: string;
  score: HoleScore;
  onSelect: (strokeCount: number) => void;
}

export function ScorePad({ ref, playerName, score, onSelect }: ScorePadProps): ReactNode {
  const styles = useStyles();
  const blockTouches = useBlockTouches();
  return (
    <View ref={ref} collapsable={false} style={styles.pad}>
      {listScorePadCounts(calculateNetPar(score)).map((strokeCount) => (
        <Touchable
          key={strokeCount}
          aria-label={`Score ${strokeCount} for ${playerName}`}
          style={styles.key}
          onPress={() => {
            blockTouches();
            onSelect(strokeCount);
          }}
        >
          <AppText variant="statistic" isGridCell>
            {strokeCount}
          </AppText>
          <AppText variant="footnote" isGridCell style={styles.name}>
            {formatScoreName(strokeCount, score.par)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pad: { flexDirection: 'row', gap: 6, marginBottom: 10 },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SCORE_PAD_HEIGHT,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surfaceVariant,
  },
  name: { fontSize: 11 },
}));
