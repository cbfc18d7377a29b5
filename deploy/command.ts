/** Runs an entry point. Its files are private, and a failure is one message. */
export function runCommand(command: () => void | Promise<void>): void {
  process.umask(0o077);
  Promise.resolve()
    .then(command)
    .catch((error: Error) => {
      console.error(error.message);
      process.exit(1);
    });
}
