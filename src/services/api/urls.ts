type ParameterValue = string | number | boolean;

export interface UrlParameters {
  path?: Record<string, ParameterValue>;
  query?: Record<string, ParameterValue | null | undefined>;
}

/** Fills the `{name}` placeholders of `template`, and appends the query parameters that are set. */
export function buildUrl(
  template: string,
  { path = {}, query = {} }: UrlParameters,
): string {
  const pathname = template.replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent(String(path[name])),
  );
  const queryPairs = Object.entries(query).flatMap(([name, value]) =>
    value === null || value === undefined
      ? []
      : `${name}=${encodeURIComponent(value)}`,
  );
  return queryPairs.length === 0
    ? pathname
    : `${pathname}?${queryPairs.join('&')}`;
}
