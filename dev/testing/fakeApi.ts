import axios, { type InternalAxiosRequestConfig } from 'axios';
import { ApiError, type ErrorBody } from '../../src/services/api/errors';
import type {
  Method,
  PathWith,
  ResponseBody,
} from '../../src/services/api/types';

interface RecordedRequest {
  method: string;
  pathname: string;
  query: Record<string, string>;
  authorization: unknown;
  body: unknown;
}

interface Route {
  method: Method;
  pattern: RegExp;
  respond(request: RecordedRequest): unknown;
}

/**
 * Answers the requests of every axios client that is created afterwards. It holds no rules: a test
 * supplies each response, and any other request fails as it would with no connection.
 */
export function installFakeApi() {
  const routes: Route[] = [];
  const requests: RecordedRequest[] = [];

  axios.defaults.adapter = async config => {
    const request = parseRequest(config);
    requests.push(request);
    const route = routes.find(
      ({ method, pattern }) =>
        method === request.method && pattern.test(request.pathname),
    );
    if (!route) {
      throw new Error(
        `no fake response for ${request.method} ${request.pathname}`,
      );
    }
    return {
      ...(await buildResponse(route, request)),
      statusText: '',
      headers: {},
      config,
    };
  };

  return {
    /** Replaces any earlier response. `respond` refuses a request by throwing an `ApiError`. */
    respondTo<M extends Method, Path extends PathWith<M>>(
      method: M,
      path: Path,
      respond: (
        request: RecordedRequest,
      ) => ResponseBody<M, Path> | Promise<ResponseBody<M, Path>>,
    ) {
      routes.unshift({ method, pattern: buildPathPattern(path), respond });
    },
    listRequests<M extends Method>(method: M, path: PathWith<M>) {
      return requests.filter(
        request =>
          request.method === method &&
          buildPathPattern(path).test(request.pathname),
      );
    },
  };
}

async function buildResponse(route: Route, request: RecordedRequest) {
  try {
    const data = await route.respond(request);
    return { status: data === undefined ? 204 : 200, data };
  } catch (error) {
    if (error instanceof ApiError) {
      return { status: error.status, data: error.body };
    }
    throw error;
  }
}

function buildPathPattern(path: string): RegExp {
  return new RegExp(`^${path.replace(/\{\w+\}/g, '[^/]+')}$`);
}

function parseRequest({
  method = 'get',
  url = '',
  baseURL,
  headers,
  data,
}: InternalAxiosRequestConfig<string>): RecordedRequest {
  const { pathname, searchParams } = new URL(url, baseURL);
  const body: unknown = data && JSON.parse(data);
  return {
    method,
    pathname,
    query: Object.fromEntries(searchParams),
    authorization: headers.Authorization,
    body,
  };
}

/** Builds a handler for `respondTo` that refuses the request with `code`. */
export function refuseWith(status: number, code: ErrorBody['code']) {
  return (): never => {
    throw new ApiError(status, { code, message: code });
  };
}
