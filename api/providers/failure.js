/**
 * Why a service gave no answer: 'network', 'timeout', 'cancelled', 'status', 'shape', 'refused', 'rateLimited' or
 * 'needsKey'. It keeps nothing of the request, whose address holds the writer's word.
 */
export class ProviderFailure extends Error {
  constructor(kind) {
    super(`A word service gave no answer: ${kind}`);
    this.kind = kind;
  }
}
