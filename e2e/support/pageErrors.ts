import type { BrowserContext } from '@playwright/test';

/** Chromium itself logs each refused or failed request, which tests cause on purpose. */
const NETWORK_MESSAGE_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

/** Returns an array that receives each uncaught error, console error and console warning. */
export function collectPageErrors(context: BrowserContext): string[] {
  const pageErrors: string[] = [];
  context.on('weberror', (webError) => pageErrors.push(String(webError.error().stack)));
  context.on('console', (message) => {
    const isProblem = message.type() === 'error' || message.type() === 'warning';
    if (isProblem && !NETWORK_MESSAGE_PATTERN.test(message.text())) pageErrors.push(message.text());
  });
  return pageErrors;
}
