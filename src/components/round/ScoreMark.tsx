import type { ReactNode } from 'react';
import { View } from 'react-native';

import { categorizeScore, type ScoreCategory } from '@/domain/scoring';
import { NO_VALUE } from '@/format/scores';
import type { ColorToken } from '@/theme/colors';
import { createThemedStyles } from '@/theme/useAppTheme';

import { AppText } from '../AppText';

const TEXT_COLORS: Record<ScoreCategory, ColorToken> = {
  eagleOrBetter: 'surface',
  birdie: 'underPar',
  par: 'onSurface',
  bogey: 'overPar',
  doubleOrWorse: 'surface',
};

interface ScoreMarkProps {
  strokeCount: number | null;
  par: number;
}

/** A hole total in scorecard notation: a circle under par, a square over par, filled from two. */
export function ScoreMark({ strokeCount, par }: ScoreMarkProps): ReactNode {
  const styles = useStyles();
  if (strokeCount === null) {
    return (
      <AppText variant="caption" isGridCell>
        {NO_VALUE}
      </AppText>
    );
  }
  const category = categorizeScore(strokeCount, par);
  return (
    <View style={[styles.mark, styles[category]]}>
      <AppText variant="captionBold" color={TEXT_COLORS[category]} isGridCell>
        {strokeCount}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  mark: { width: 23, height: 23, alignItems: 'center', justifyContent: 'center' },
  eagleOrBetter: { borderRadius: 12, backgroundColor: colors.underPar },
  birdie: { borderRadius: 12, borderWidth: 1, borderColor: colors.underPar },
  par: {},
  bogey: { borderRadius: 5, borderWidth: 1, borderColor: colors.overPar },
  doubleOrWorse: { borderRadius: 5, backgroundColor: colors.overPar },
}));
