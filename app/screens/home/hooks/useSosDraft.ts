import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { Emergency } from '@/contract/emergency';
import type { Level } from '@/contract/vocabulary';
import {
  isConnectionFailure,
  toFailure,
  type ApiFailure,
} from '@/hooks/failure';
import { useDevice } from '@/hooks/useDevice';
import { useLinkState } from '@/hooks/useLinkState';
import { useSos } from '@/hooks/useSos';
import { useSosSite, type SosSite } from './useSosSite';

/** Why the 112 card is open. A refusal is the server's, not the link's. */
export type CardReason =
  { failed: false } | { failed: true; refusal?: ApiFailure };

export interface SosDraft extends SosSite {
  level: Level | null;
  note: string;
  sending: boolean;
  card: CardReason | null;
  wentOut: Emergency | null;
  pick(level: Level): void;
  setNote(note: string): void;
  showCard(reason: CardReason | null): void;
  send(): void;
  /** Empties the draft and opens the emergency that it became. */
  follow(emergency: Emergency): void;
}

export function useSosDraft(): SosDraft {
  const navigation = useNavigation();
  const device = useDevice();
  const { hasNetwork } = useLinkState();
  const { raise, sending, wentOut, dismissWentOut } = useSos();
  const site = useSosSite();
  const [level, setLevel] = useState<Level | null>(null);
  const [note, setNote] = useState('');
  const [card, showCard] = useState<CardReason | null>(null);

  function pick(next: Level): void {
    Keyboard.dismiss();
    // News of an earlier SOS must never pass for news of this one.
    dismissWentOut();
    setLevel(next);
    device.haptic(hasNetwork ? 'tick' : 'error');
    if (!hasNetwork) showCard({ failed: true });
  }

  function follow({ id }: Emergency): void {
    dismissWentOut();
    showCard(null);
    setLevel(null);
    setNote('');
    navigation.navigate('Emergency', { id });
  }

  async function send(): Promise<void> {
    if (!level || sending) return;
    dismissWentOut();
    try {
      follow(await raise({ level, siteId: site.siteId, note }));
      device.haptic('success');
    } catch (error) {
      const failure = toFailure(error);
      showCard({
        failed: true,
        refusal: isConnectionFailure(failure) ? undefined : failure,
      });
      device.haptic('error');
    }
  }

  return {
    ...site,
    level,
    note,
    sending,
    card,
    wentOut,
    pick,
    setNote,
    showCard,
    follow,
    send: () => void send(),
  };
}
