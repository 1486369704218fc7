import type { Interceptor } from '../dev/fake-api/FakeApi';
import type { FakeRequest, FakeResponse } from '../dev/fake-api/transports';

export interface StubbedRoutes {
  intercept: Interceptor;
  /** Responses by route, such as `POST /invites`. A test may replace one at any time. */
  responses: Record<string, FakeResponse>;
  listBodies(route: string): unknown[];
}

/** Answers routes that the fake API lacks, and passes the others to it. */
export function stubRoutes(responses: Record<string, FakeResponse>): StubbedRoutes {
  const requests: FakeRequest[] = [];
  const getRoute = ({ method, path }: FakeRequest) => `${method} ${path}`;
  return {
    responses,
    intercept(request, respond) {
      requests.push(request);
      return responses[getRoute(request)] ?? respond();
    },
    listBodies: (route) =>
      requests.filter((request) => getRoute(request) === route).map(({ body }) => body),
  };
}

export function buildErrorResponse(status: number, code: string, fieldName?: string): FakeResponse {
  const fields = fieldName && { [fieldName]: 'is refused' };
  return { status, body: { error: { code, message: 'The request is refused.', fields } } };
}
