import type { Services } from '../services.ts';
import type { SessionUser } from './access.ts';

declare global {
  namespace Express {
    interface Locals {
      /** Set on `app.locals`. */
      services: Services;
      /** Set on `response.locals`; null for a visitor. */
      user: SessionUser | null;
    }
  }
}
