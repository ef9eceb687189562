import type { ReactNode } from 'react';

import { AppText } from '../AppText';
import { Banner } from '../Banner';

interface ResultBannerProps {
  title: string;
  subtitle: string;
  topInset: number;
}

export function ResultBanner({ title, subtitle, topInset }: ResultBannerProps): ReactNode {
  return (
    <Banner isCompact topInset={topInset}>
      <AppText variant="headline" color="onHeader" role="heading">
        {title}
      </AppText>
      <AppText variant="bodySmall" color="onHeader">
        {subtitle}
      </AppText>
    </Banner>
  );
}
