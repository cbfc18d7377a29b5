import type { DevicePlatform, DeviceProblem } from '@/contract/vocabulary';
import type { Release } from '../store';

export interface TextStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface ListableStorage extends TextStorage {
  getAllKeys(): Promise<readonly string[]>;
}

export interface PickedFile {
  name: string;
  size: number;
  read(): Promise<Uint8Array>;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  content: Uint8Array | string;
}

export type Haptic = 'tick' | 'success' | 'error';
export type ShareResult = 'shared' | 'copied' | 'dismissed';

/** What screens may ask of the phone or browser. */
export interface DeviceTools {
  platform: DevicePlatform;
  storage: ListableStorage;
  newId(): string;
  /** Opens the dialer; it never places the call. */
  dial(number: string): void;
  haptic(kind: Haptic): void;
  keepAwake(): Release;
  /** The compression beat, with sound and haptics. */
  startBeat(onBeat?: () => void): Release;
  shareLink(url: string, message: string): Promise<ShareResult>;
  copy(text: string): Promise<ShareResult>;
  pickFile(): Promise<PickedFile | null>;
  saveFile(file: OutgoingFile): Promise<void>;
  printHtml(html: string): Promise<void>;
}

export interface Surroundings {
  /** Gives the state at the start if there is no network, then every change. */
  onNetwork(listener: (hasNetwork: boolean) => void): Release;
  onForeground(listener: () => void): Release;
}

export interface Message {
  title: string;
  body: string;
  /** What a tap opens. */
  emergencyId?: string;
}

export interface AlarmMessage extends Message {
  key: string;
  actions: { id: 'accept' | 'decline'; title: string }[];
}

export interface Warning extends Message {
  /** In milliseconds. */
  delay: number;
}

export interface NotificationResponse {
  emergencyId: string;
  action: 'open' | 'accept' | 'decline';
}

/** What the system's settings call each kind of notification. */
export type ChannelNames = Record<
  'alarm' | 'nudge' | 'warning' | 'standby',
  string
>;

export interface Ringer {
  /** Called once, as the app starts. */
  prepare(
    names: ChannelNames,
    respond: (response: NotificationResponse) => Promise<void>
  ): void;
  /** Rings for exactly these alarms, until called again. None means silence. */
  ring(alarms: AlarmMessage[]): void;
  nudge(message: Message): void;
  /** Replaces the last warning, whether it is still waiting or already shown. */
  warnLater(warning: Warning | null): void;
  /** Keeps the app running in the background, where the system allows it. */
  standBy?(message: Message | null): void;
}

export interface Checkup {
  problems(): Promise<DeviceProblem[]>;
  /** For changes that can happen while the app stays in front. */
  onChange?(listener: () => void): Release;
  /** False when only the user can mend it, outside the app. */
  remedy(problem: DeviceProblem): Promise<boolean>;
  openSystemSettings: (() => void) | null;
}

export interface Device {
  tools: DeviceTools;
  /** Holds session tokens. */
  vault: TextStorage;
  surroundings: Surroundings;
  ringer: Ringer;
  checkup: Checkup;
}
