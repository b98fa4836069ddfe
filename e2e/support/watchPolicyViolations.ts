import type { BrowserContext } from '@playwright/test';

import { API_URL, BASE_URL } from './settings';

const OWN_ORIGINS = [new URL(BASE_URL).origin, new URL(API_URL).origin];

/** Adds each content security policy violation and each request to another host to `violations`. */
export function watchPolicyViolations(context: BrowserContext, violations: string[]): void {
  context.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) violations.push(message.text());
  });
  context.on('request', (request) => {
    const { protocol, origin, href } = new URL(request.url());
    if (protocol.startsWith('http') && !OWN_ORIGINS.includes(origin)) violations.push(href);
  });
}
