import type { paths } from './generated/schema';

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The path templates that accept `Method`. */
export type EndpointPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path] extends Record<Method, object> ? Path : never;
}[keyof paths];

type Operation<Method extends HttpMethod, Path extends keyof paths> = paths[Path][Method];
type JsonContent<Message> = Message extends { content: { 'application/json': infer Json } }
  ? Json
  : undefined;

/** The `path` and `query` parameters of an endpoint. */
export type EndpointParameters<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { parameters: infer Parameters }
    ? Omit<Parameters, 'header' | 'cookie'>
    : never;

export type RequestBody<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { requestBody?: infer Body }
    ? JsonContent<Body | undefined extends undefined ? undefined : NonNullable<Body>>
    : undefined;

export type ResponseBody<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { responses: infer Responses }
    ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
    : never;

export type PathParameters = Record<string, string | number>;

/** Replaces each `{name}` in `template` with its URL-encoded parameter. */
export function buildPath(template: string, parameters: PathParameters = {}): string {
  return template.replace(/\{(\w+)\}/g, (_, name: string) => {
    const value = parameters[name];
    if (value === undefined) throw new Error(`Path parameter ${name} of ${template} is missing`);
    return encodeURIComponent(value);
  });
}
