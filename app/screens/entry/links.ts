import { Platform } from 'react-native';

export interface Credentials {
  email: string;
  code: string;
}

/** From the sign-in mail's link: …/sign-in#email=…&code=… */
export function credentialsIn(url: string | null): Credentials | undefined {
  const fields = new URLSearchParams(
    url?.match(/\/sign-in\/?(?:\?[^#]*)?#(.*)/)?.[1]
  );
  const email = fields.get('email');
  const code = fields.get('code');
  return email && code ? { email, code } : undefined;
}

/** From an invite link: …/join?code=… */
export function inviteCodeIn(url: string | null): string | null {
  return new URLSearchParams(url?.match(/\/join\/?\?([^#]*)/)?.[1]).get('code');
}

/** Keeps codes out of the address bar and the Back button's history. */
export function wipeAddress(): void {
  if (Platform.OS === 'web') history.replaceState(null, '', '/app/home');
}
