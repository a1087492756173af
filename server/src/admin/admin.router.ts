import { Router } from 'express';
import type { ServerContext } from '../context.js';

export function createAdminRouter(_context: ServerContext): Router {
  return Router();
}
