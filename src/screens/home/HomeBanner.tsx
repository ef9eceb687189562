import { type ReactNode, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { formatHandicapIndex } from '@/format/scores';
import { usePlayer } from '@/hooks/queries';

function getGreeting(): string {
  const hour = new Date().getHours();
  if (hour < 12) return 'Morning';
  return hour < 18 ? 'Afternoon' : 'Evening';
}

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

export function HomeBanner(): ReactNode {
  const { name = '', handicapIndex = null } = usePlayer().data ?? {};
  const insets = useSafeAreaInsets();
  // Home stays mounted for days, so the greeting is re-read whenever the app returns.
  const greeting = useSyncExternalStore(subscribeToAppState, getGreeting);
  const [firstName] = name.split(' ');
  return (
    <Banner topInset={insets.top}>
      <AppText variant="display" color="onHeader" role="heading" numberOfLines={2}>
        {firstName ? `${greeting}, ${firstName}` : 'Niblick'}
      </AppText>
      {handicapIndex === null ? (
        <AppText color="onHeader">Every stroke counts.</AppText>
      ) : (
        <Badge tone="header" label={`Handicap index ${formatHandicapIndex(handicapIndex)}`} />
      )}
    </Banner>
  );
}
