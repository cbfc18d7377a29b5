interface Fault {
  name?: string;
  code?: string;
  frames?: string[];
}

/** For the log. It leaves out the message, which may quote a mail address. */
export function describeFault(error: unknown): Fault {
  const { name, code, stack } = (error ?? {}) as NodeJS.ErrnoException;
  return {
    name,
    code,
    frames: stack?.match(/(?<=^ {4}at ).*$/gm)?.slice(0, 8),
  };
}
