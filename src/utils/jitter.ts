/** Returns a random delay from half of `maxDelayMs` to all of it, so that consoles do not send their requests at the same instant. */
export function applyJitter(maxDelayMs: number): number {
  return (maxDelayMs * (1 + Math.random())) / 2;
}
