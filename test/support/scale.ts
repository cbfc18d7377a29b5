export const SEED = Number(process.env.SEED ?? 1);

/** `npm test` runs the short form of a fault test, `npm run soak` the full. */
export function scaled(short: number, full: number) {
  return process.env.SOAK === 'full' ? full : short;
}
