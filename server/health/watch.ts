import type { Mailer, PushGateway } from '../ports';

/** Under the 10 seconds for which the app waits, so that it hears why. */
const DEADLINE_MS = 8_000;

export interface Watched {
  mailer: Mailer;
  push: PushGateway;
  /** Whether the latest call to each went through. */
  working: { mail: boolean; push: boolean };
}

/** Gives mail and push a deadline, and notes how their calls end. */
export function watchPorts(mailer: Mailer, push: PushGateway): Watched {
  const working = { mail: true, push: true };

  async function watch<Result>(
    part: keyof Watched['working'],
    call: () => Result | Promise<Result>
  ): Promise<Result> {
    let timer: NodeJS.Timeout | undefined;
    try {
      const result = await new Promise<Result>((resolve, reject) => {
        timer = setTimeout(
          () => reject(new Error(`No answer from ${part}.`)),
          DEADLINE_MS
        ).unref();
        Promise.resolve(call()).then(resolve, reject);
      });
      working[part] = true;
      return result;
    } catch (error) {
      working[part] = false;
      throw error;
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    working,
    mailer: { send: mail => watch('mail', () => mailer.send(mail)) },
    push: {
      register: memberId => watch('push', () => push.register(memberId)),
      send: (handle, payload, options) =>
        watch('push', () => push.send(handle, payload, options)),
      onDelivery: listener => push.onDelivery(listener),
    },
  };
}
