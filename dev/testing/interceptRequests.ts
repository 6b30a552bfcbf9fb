import type { ApiTransport } from '@/services/api/ApiTransport';

/** `forward` sends the request to the server. */
export type Interceptor = (forward: () => Promise<Response>) => Promise<Response>;

export interface HeldResponse {
  /** Resolves when the server has handled the request. */
  handled: Promise<void>;
  release(): void;
}

export interface RequestInterception {
  /** Each request as `<METHOD> <path>`, with an id replaced by `{id}`. */
  routes: string[];
  /** Intercepts the next request to `route`. Several interceptors apply in order. */
  interceptNext(route: string, interceptor: Interceptor): void;
  failNext(route: string, status: number, headers?: Record<string, string>): void;
  holdNextResponse(route: string): HeldResponse;
}

/** Records the requests of `transport` from now on, and lets a test disturb them. */
export function interceptRequests(transport: ApiTransport): RequestInterception {
  const routes: string[] = [];
  const interceptors: Record<string, Interceptor[]> = {};
  const originalFetch = transport.fetch;

  transport.fetch = (request) => {
    const path = new URL(request.url).pathname.replace(/[0-9a-f-]{36}$/, '{id}');
    const route = `${request.method} ${path}`;
    routes.push(route);
    const forward = (): Promise<Response> => originalFetch(request);
    return interceptors[route]?.shift()?.(forward) ?? forward();
  };

  function interceptNext(route: string, interceptor: Interceptor): void {
    (interceptors[route] ??= []).push(interceptor);
  }

  return {
    routes,
    interceptNext,
    failNext: (route, status, headers) =>
      interceptNext(route, async () => new Response('', { status, headers })),
    holdNextResponse(route) {
      let release = (): void => undefined;
      const released = new Promise<void>((resolve) => (release = resolve));
      const handled = new Promise<void>((resolveHandled) =>
        interceptNext(route, async (forward) => {
          const response = await forward();
          resolveHandled();
          await released;
          return response;
        }),
      );
      return { handled, release };
    },
  };
}
