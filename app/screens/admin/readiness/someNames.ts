/** "Bea, Ben +3". */
export function someNames(shown: string[], total: number): string {
  const rest = total - shown.length;
  return shown.join(', ') + (rest > 0 ? ` +${rest}` : '');
}
