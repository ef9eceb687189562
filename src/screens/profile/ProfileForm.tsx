import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { HandicapIndexField, PlusHandicapSwitch } from '@/components/HandicapFields';
import { TextField } from '@/components/TextField';
import { createHandicapDraft, parseHandicapIndex, parsePlayerName } from '@/domain/input';
import type { Player } from '@/domain/types';
import { useBlockTouches } from '@/hooks/useBlockTouches';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useServices } from '@/hooks/useServices';
import { useDraft } from '@/stores/useDraft';

export function ProfileForm({ player }: { player: Player }): ReactNode {
  const navigation = useRootNavigation();
  const services = useServices();
  const runAction = useExclusiveAction();
  const blockTouches = useBlockTouches();
  const { draft, updateDraft } = useDraft(() => ({
    name: player.name,
    handicap: createHandicapDraft(player.handicapIndex),
  }));
  const name = parsePlayerName(draft.name);
  const handicapIndex = parseHandicapIndex(draft.handicap);
  const isValid = name.error === undefined && handicapIndex.error === undefined;

  async function saveProfile(): Promise<void> {
    if (!isValid) {
      return;
    }
    await services.player.upsertPlayer(name.value, handicapIndex.value);
    services.refreshQueries();
    Keyboard.dismiss();
    blockTouches();
    navigation.navigate('Tabs', { screen: 'Home' });
  }

  return (
    <Card>
      <TextField
        label="Name"
        value={draft.name}
        error={name.error}
        onChange={(text) => updateDraft({ name: text })}
      />
      <HandicapIndexField
        label="Handicap index"
        draft={draft.handicap}
        error={handicapIndex.error}
        onChange={(handicap) => updateDraft({ handicap })}
      />
      <AppText variant="caption">
        New to golf? Start with 54. Rounds you have already played keep their own index.
      </AppText>
      <PlusHandicapSwitch
        draft={draft.handicap}
        onChange={(handicap) => updateDraft({ handicap })}
      />
      <Button label="Save" disabled={!isValid} onPress={() => runAction(saveProfile)} />
    </Card>
  );
}
