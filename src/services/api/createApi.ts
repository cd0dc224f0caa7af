import type {AxiosAdapter} from 'axios';
import {
  refusalSchema,
  type Route,
  type RouteInput,
  type RouteReply,
} from '../../model/api/route';
import {ROUTES, type Routes} from '../../model/api/routes';
import {SYNC_PROTOCOL} from '../../model/api/sync';
import {ApiError} from './apiError';

/**
 * One method a route, such as `api.getMosqueDays({params: {id}, query:
 * {month}})`. Each rejects with an ApiError.
 */
export type Api = {
  [Name in keyof Routes]: (
    input: RouteInput<Routes[Name]> & CallOptions,
  ) => Promise<RouteReply<Routes[Name]>>;
};

interface CallOptions {
  signal?: AbortSignal;
  /** Sent to this server instead, without the token. */
  address?: string;
}

export interface ApiOptions {
  address(): string;
  token(): string | undefined;
  /** Called with a token that the server no longer accepts. */
  onUnauthorized?(token: string): void;
  /** Replaces the network. */
  adapter?: AxiosAdapter;
}

type Input = CallOptions & {
  params?: Record<string, string>;
  query?: object;
  body?: object;
};

const TIMEOUT_MS = 20_000;
/** A page of sync can be a megabyte, on a slow network. */
const SYNC_TIMEOUT_MS = 90_000;

/** Any answer to a sync names its protocol, but for those of the first. */
function refuseOtherProtocol(data: unknown) {
  const {protocol = 1, outcomes} = Object(data);
  const isOurs = outcomes || refusalSchema.safeParse(data).success;
  if ((isOurs || protocol > 1) && protocol !== SYNC_PROTOCOL) {
    throw new ApiError(protocol > SYNC_PROTOCOL ? 'appTooOld' : 'serverTooOld');
  }
}

export function createApi(options: ApiOptions): Api {
  async function call(route: Route, input: Input) {
    const token = route.open || input.address ? undefined : options.token();
    const baseURL = input.address ?? options.address();
    // Loaded at the first request, which most launches never make.
    const {status, data, headers} = await import('axios')
      .then(({default: axios}) =>
        axios.request<unknown>({
          ...(options.adapter && {adapter: options.adapter}),
          validateStatus: () => true,
          method: route.method,
          baseURL,
          url: route.url.replace(/:(\w+)/g, (_, name) =>
            encodeURIComponent(input.params?.[name] ?? ''),
          ),
          params: input.query,
          data: input.body ?? (route.method === 'POST' ? {} : undefined),
          headers: token ? {Authorization: `Bearer ${token}`} : {},
          signal: input.signal,
          timeout: route === ROUTES.sync ? SYNC_TIMEOUT_MS : TIMEOUT_MS,
        }),
      )
      .catch((error: Error) => {
        throw new ApiError('offline', error.message);
      });

    if (route === ROUTES.sync) {
      refuseOtherProtocol(data);
    }
    const reply = status === 200 ? route.reply.safeParse(data) : undefined;
    if (reply?.success) {
      return reply.data;
    }
    // What is neither a reply nor a refusal is from a proxy or a Wi-Fi portal.
    const refusal = refusalSchema.safeParse(data).data;
    if (refusal?.code === 'unauthorized' && token) {
      options.onUnauthorized?.(token);
    }
    throw new ApiError(
      refusal?.code ?? 'unavailable',
      refusal?.message ?? `Unexpected reply with status ${status}`,
      (Number(headers['retry-after']) || 0) * 1000,
    );
  }

  const methods = Object.entries(ROUTES).map(([name, route]) => [
    name,
    (input: Input) => call(route, input),
  ]);
  return Object.fromEntries(methods);
}
