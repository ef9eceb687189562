import { type ReactNode, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import type { Player } from '@/domain/types';
import { formatHandicapIndex } from '@/format/scores';

function getGreeting(): string {
  const hour = new Date().getHours();
  if (hour < 12) return 'Morning';
  return hour < 18 ? 'Afternoon' : 'Evening';
}

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

export function HomeBanner({ player }: { player: Player }): ReactNode {
  const insets = useSafeAreaInsets();
  // Home stays mounted for days, so the greeting is re-read whenever the app returns.
  const greeting = useSyncExternalStore(subscribeToAppState, getGreeting);
  const [firstName] = player.name.split(' ');
  return (
    <Banner topInset={insets.top}>
      <AppText variant="display" color="onHeader" role="heading" numberOfLines={2}>
        {firstName ? `${greeting}, ${firstName}` : 'Niblick'}
      </AppText>
      {player.handicapIndex === null ? (
        <AppText color="onHeader">Every stroke counts.</AppText>
      ) : (
        <Badge
          tone="header"
          label={`Handicap index ${formatHandicapIndex(player.handicapIndex)}`}
        />
      )}
    </Banner>
  );
}
