import type { Random } from '@/dev/demo/createRandom';
import type { ApiTransport } from '@/services/api/ApiTransport';

const FAULT_PROBABILITY = 0.1;

export interface UnreliableTransport extends ApiTransport {
  setFaultsEnabled(areEnabled: boolean): void;
  /** Delivers the duplicates of earlier requests, out of their original order. */
  deliverDuplicates(): Promise<void>;
  /** Resolves when no request is in flight, including those of a stopped device. */
  waitUntilIdle(): Promise<void>;
}

/** Loses requests, loses responses, and duplicates requests. */
export function createUnreliableTransport(base: ApiTransport, random: Random): UnreliableTransport {
  const duplicates: (() => Promise<Response>)[] = [];
  const responses: Promise<Response>[] = [];
  let areFaultsEnabled = false;
  const isFaulty = (): boolean => areFaultsEnabled && random.isBelow(FAULT_PROBABILITY);

  async function sendWithFaults(request: Request): Promise<Response> {
    const { url, method, headers } = request;
    const body = (await request.text()) || undefined;
    // Without the original signal, because a request that has left the device cannot be recalled.
    const send = (): Promise<Response> => base.fetch(new Request(url, { method, headers, body }));

    if (isFaulty()) throw new TypeError('Simulated lost request');
    if (method !== 'GET' && isFaulty()) duplicates.push(send);
    const response = await send();
    if (isFaulty()) throw new TypeError('Simulated lost response');
    return response;
  }

  return {
    baseUrl: base.baseUrl,
    fetch(request) {
      const response = sendWithFaults(request);
      responses.push(response);
      return response;
    },
    setFaultsEnabled: (areEnabled) => void (areFaultsEnabled = areEnabled),
    async deliverDuplicates() {
      for (const send of duplicates.splice(0).reverse()) await send();
    },
    waitUntilIdle: async () => void (await Promise.allSettled(responses.splice(0))),
  };
}
