import type { Route } from '@playwright/test';

/** Answers a request to the API in place of the server. */
export function fulfillJson(route: Route, status: number, json: object): Promise<void> {
  return route.fulfill({ status, json, headers: { 'Access-Control-Allow-Origin': '*' } });
}
