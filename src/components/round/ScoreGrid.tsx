import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ScoreRow, ScoreRowKind } from '@/format/scoreRows';
import type { ColorToken } from '@/theme/colors';
import type { TextVariant } from '@/theme/typography';
import { createThemedStyles } from '@/theme/useAppTheme';

import { AppText } from '../AppText';
import { ScoreMark } from './ScoreMark';

const ROW_APPEARANCES: Record<
  ScoreRowKind,
  { variant: TextVariant; color: ColorToken; totalColor: ColorToken }
> = {
  header: { variant: 'captionBold', color: 'primary', totalColor: 'primary' },
  detail: { variant: 'caption', color: 'onSurfaceVariant', totalColor: 'onSurfaceVariant' },
  strokes: { variant: 'captionBold', color: 'onSurface', totalColor: 'onSurface' },
  points: { variant: 'captionBold', color: 'primary', totalColor: 'onSurface' },
};

function describeRow({ label, cells, total }: ScoreRow): string {
  const values = cells.map((cell) => `hole ${cell.holeNumber}: ${cell.text}`);
  return `${label}, ${values.join(', ')}, total ${total}`;
}

function ScoreGridRow({ row }: { row: ScoreRow }): ReactNode {
  const styles = useStyles();
  const { variant, color, totalColor } = ROW_APPEARANCES[row.kind];
  const isHeader = row.kind === 'header';
  return (
    // Each row's label includes its hole numbers, so screen readers skip the header.
    <View
      accessible
      role="group"
      aria-hidden={isHeader}
      aria-label={describeRow(row)}
      style={[
        styles.row,
        isHeader && styles.headerRow,
        row.kind === 'strokes' && styles.strokesRow,
      ]}
    >
      <AppText
        variant={isHeader ? 'footnoteBold' : 'footnote'}
        color={isHeader ? 'primary' : undefined}
        numberOfLines={1}
        isGridCell
        style={styles.label}
      >
        {row.label}
      </AppText>
      {row.cells.map(({ holeNumber, text, score }) =>
        score ? (
          <View key={holeNumber} style={styles.cell}>
            <ScoreMark strokeCount={score.strokeCount} par={score.par} />
          </View>
        ) : (
          <AppText
            key={holeNumber}
            variant={variant}
            color={color}
            align="center"
            isGridCell
            style={styles.cell}
          >
            {text}
          </AppText>
        ),
      )}
      <AppText
        variant="captionBold"
        color={totalColor}
        align="center"
        isGridCell
        style={styles.total}
      >
        {row.total}
      </AppText>
    </View>
  );
}

/** One nine of a scorecard. */
export function ScoreGrid({ rows }: { rows: readonly ScoreRow[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {rows.map((row, index) => (
        <ScoreGridRow key={index} row={row} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { paddingBottom: 4 },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 26, paddingLeft: 12 },
  headerRow: { backgroundColor: colors.primaryContainer },
  strokesRow: { minHeight: 33 },
  label: { width: 50 },
  cell: { flex: 1, alignItems: 'center' },
  total: { width: 40 },
}));
