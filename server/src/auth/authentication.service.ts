import type { Request } from 'express';
import type { ServerContext } from '../context.js';
import { ProblemError } from '../http/problem.js';

export interface Member {
  id: string;
}

export function authenticateMember(_context: ServerContext, _request: Request): Promise<Member> {
  throw new ProblemError(401, 'unauthenticated', 'The access token is missing or invalid');
}
