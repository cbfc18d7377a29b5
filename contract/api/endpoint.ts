import type * as z from 'zod';

export interface Endpoint {
  summary: string;
  /** `user` is anyone signed in; `member` also belongs to a school. */
  access: 'public' | 'user' | 'member' | 'admin';
  body?: z.ZodType | 'text/csv';
  query?: z.ZodObject;
  /** Without one, the answer is 204. */
  reply?: z.ZodType | 'text/csv';
  status?: 201;
}

export type EndpointTable = Record<
  `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`,
  Endpoint
>;
