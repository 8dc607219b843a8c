import type { components, paths } from './schema.generated';

/** The API's types by name, such as `Schemas['Site']`. */
export type Schemas = components['schemas'];

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type PathWith<M extends Method> = {
  [Path in keyof paths]: paths[Path][M] extends undefined ? never : Path;
}[keyof paths];

type Operation<M extends Method, Path extends keyof paths> = paths[Path][M];

type JsonContent<Container> = Container extends {
  content: { 'application/json': infer Json };
}
  ? Json
  : undefined;

type OperationParameters<Op> = Op extends { parameters: infer Groups }
  ? Omit<Groups, 'header' | 'cookie'>
  : never;

type OperationBody<Op> = Op extends { requestBody: infer Body }
  ? { body: JsonContent<Body> }
  : { body?: never };

/** The `path` parameters, `query` parameters and `body` of one operation. */
export type RequestOptions<
  M extends Method,
  Path extends keyof paths,
> = OperationParameters<Operation<M, Path>> & OperationBody<Operation<M, Path>>;

export type ResponseBody<M extends Method, Path extends keyof paths> =
  Operation<M, Path> extends { responses: { 200: infer Response } }
    ? JsonContent<Response>
    : undefined;

type Send<M extends Method> = <Path extends PathWith<M>>(
  path: Path,
  ...options: object extends RequestOptions<M, Path>
    ? [RequestOptions<M, Path>?]
    : [RequestOptions<M, Path>]
) => Promise<ResponseBody<M, Path>>;

/** Calls the API by its OpenAPI paths: `api.get('/sites/{siteId}/revision', { path: { siteId } })`. */
export type ApiClient = { [M in Method]: Send<M> };
