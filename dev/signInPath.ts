/** The link in a sign-in mail, less its origin. */
export function signInPath(email: string, code: string): string {
  return `/app/sign-in#email=${encodeURIComponent(email)}&code=${code}`;
}
