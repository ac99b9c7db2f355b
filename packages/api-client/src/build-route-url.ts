import type { Route } from '@project-documentation/domain';

type ParameterValues = Record<string, string | number | boolean | undefined>;

export interface UrlParts {
  params?: ParameterValues;
  query?: ParameterValues;
}

export function buildRouteUrl(
  baseUrl: string,
  route: Pick<Route, 'url'>,
  { params = {}, query = {} }: UrlParts = {},
): string {
  const path = route.url.replace(/:(\w+)/g, (_match, name: string) => encodeURIComponent(params[name] ?? ''));
  const queryString = Object.entries(query)
    .flatMap(([name, value]) => (value === undefined ? [] : [`${name}=${encodeURIComponent(value)}`]))
    .join('&');
  return `${baseUrl}${path}${queryString && `?${queryString}`}`;
}
