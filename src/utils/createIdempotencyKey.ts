/** Returns a key that is unique among one user's requests. Hermes has no `crypto`, and the key is no secret. */
export function createIdempotencyKey(): string {
  return `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
}
