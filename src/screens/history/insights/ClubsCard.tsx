import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { Row } from '@/components/Layout';
import type { ClubAccuracy } from '@/domain/insights/clubAccuracy';
import { CLUB_LABELS, DIRECTION_LABELS } from '@/format/labels';
import { formatPercent } from '@/format/scores';
import { DIRECTION_ICONS } from '@/theme/icons';

import { Bar } from './BarRow';

function describeMiss({ usualMiss, straightShare }: ClubAccuracy): string {
  if (usualMiss) {
    return DIRECTION_LABELS[usualMiss];
  }
  return straightShare === 1 ? 'None' : 'Mixed';
}

function ClubRow({ accuracy }: { accuracy: ClubAccuracy }): ReactNode {
  const { club, strokeCount, straightShare, usualMiss } = accuracy;
  const percent = formatPercent(straightShare);
  const miss = describeMiss(accuracy);
  return (
    <Row
      wraps
      accessible
      role="group"
      aria-label={`${CLUB_LABELS[club]}: ${percent} straight in ${strokeCount} strokes, usual miss ${miss}`}
    >
      <View style={styles.club}>
        <AppText variant="control">{CLUB_LABELS[club]}</AppText>
        <AppText variant="footnote">{`${strokeCount} strokes`}</AppText>
      </View>
      <View style={styles.bar}>
        <Bar value={straightShare} maxValue={1} />
      </View>
      <Row>
        <AppText variant="control" align="right" style={styles.percent}>
          {percent}
        </AppText>
        <View style={styles.miss}>
          <Badge
            tone="neutral"
            icon={usualMiss ? DIRECTION_ICONS[usualMiss] : 'minus'}
            label={miss}
          />
        </View>
      </Row>
    </Row>
  );
}

export function ClubsCard({ accuracies }: { accuracies: readonly ClubAccuracy[] }): ReactNode {
  return (
    <Card>
      <CardHeader title="Your clubs" subtitle="How often each goes straight, and its usual miss" />
      {accuracies.map((accuracy) => (
        <ClubRow key={accuracy.club} accuracy={accuracy} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  club: { minWidth: 102 },
  bar: { flexGrow: 1, minWidth: 48 },
  percent: { minWidth: 38 },
  miss: { minWidth: 76 },
});
