import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import type { Insights } from '@/domain/insights/insights';
import { describeAdvice } from '@/format/advice';
import { formatCount } from '@/format/text';
import { createThemedStyles } from '@/theme/useAppTheme';

export function AdviceCard({ insights }: { insights: Insights }): ReactNode {
  const styles = useStyles();
  const { headline, detail } = describeAdvice(insights);
  return (
    <Card style={styles.card}>
      <AppText variant="label" color="accent" role="heading">
        Work on this first
      </AppText>
      <AppText variant="headline" color="onHeader">
        {headline}
      </AppText>
      <AppText variant="bodySmall" color="onHeaderMuted">
        {detail}
      </AppText>
      <AppText variant="footnote" color="onHeaderMuted" style={styles.basis}>
        {`${formatCount(insights.loggedHoleCount, 'hole')} logged in ${formatCount(insights.roundCount, 'finished round')}`}
      </AppText>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 5, backgroundColor: colors.header },
  basis: { marginTop: 6, paddingTop: 10, borderTopWidth: 1, borderColor: colors.headerOutline },
}));
