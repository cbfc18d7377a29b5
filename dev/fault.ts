/** How a stand-in misbehaves: never answering, or failing at once. */
export type Fault = 'hang' | 'throw';

export function actOut(fault: Fault): Promise<never> {
  return fault === 'hang'
    ? new Promise(() => {})
    : Promise.reject(new Error('The stand-in was told to fail.'));
}
