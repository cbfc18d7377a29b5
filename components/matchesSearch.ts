import { fold } from '@/contract/fold';

/** Every word of the query is in the text, whatever the case and accents. */
export function matchesSearch(text: string, query: string): boolean {
  const searched = fold(text);
  return fold(query)
    .split(' ')
    .every(word => searched.includes(word));
}
