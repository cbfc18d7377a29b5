import express, {
  type Express,
  type RequestHandler,
  type Response,
} from 'express';
import type * as z from 'zod';
import {
  endpoints,
  type EndpointKey,
  type Endpoints,
  type ParamsOf,
  type ParsedOf,
  type ReplyOf,
} from '@/contract/api';
import type { Endpoint } from '@/contract/api/endpoint';
import { fieldProblems } from '@/contract/fields';
import { LIMITS } from '@/contract/limits';
import type { Member } from '@/contract/member';
import { bearerToken, type Caller } from '../accounts/sessions';
import { Refusal, invalid, notFound } from './refusal';

interface CallerByAccess {
  public: object;
  user: Caller;
  member: Caller & { member: Member };
  admin: Caller & { member: Member };
}

export type Call<Key extends EndpointKey> =
  CallerByAccess[Endpoints[Key]['access']] & {
    params: ParamsOf<Key>;
    body: ParsedOf<Key, 'body'>;
    query: ParsedOf<Key, 'query'>;
    /** For a `text/csv` reply, which the handler streams itself. */
    response: Response;
  };

type Answer<Key extends EndpointKey> = Endpoints[Key] extends {
  reply: 'text/csv';
}
  ? void
  : ReplyOf<Key>;

export interface Api {
  /**
   * Serves an endpoint of the contract, which sets who may call it and with
   * what. Guards run after both checks, with the call in `response.locals.call`.
   */
  on<Key extends EndpointKey>(
    key: Key,
    handler: (call: Call<Key>) => Answer<Key> | Promise<Answer<Key>>,
    ...guards: RequestHandler[]
  ): void;
}

const readJson = express.json({ limit: LIMITS.jsonBytes });
const readCsv = express.raw({ type: () => true, limit: LIMITS.importBytes });

function parse(schema: z.ZodType | undefined, input: unknown): unknown {
  const result = schema?.safeParse(input ?? {});
  if (result?.error) throw invalid(fieldProblems(result.error));
  return result?.data;
}

function admit(access: Endpoint['access'], caller: Caller | undefined): Caller {
  if (!caller) throw new Refusal('unauthorised', 'Sign in first.');
  if (access === 'user') return caller;
  if (!caller.member) throw new Refusal('noSchool', 'Join a school first.');
  if (access === 'admin' && !caller.member.isAdmin) {
    throw new Refusal('forbidden', 'Only an administrator can do this.');
  }
  return caller;
}

export function createApi(
  app: Express,
  identify: (token: string | undefined) => Caller | undefined
): Api {
  return {
    on(key, handler, ...guards) {
      const { access, body, query, reply, status }: Endpoint = endpoints[key];
      const [method, path] = key.split(' ');

      const check: RequestHandler = (request, response, next) => {
        const caller =
          access === 'public'
            ? undefined
            : identify(bearerToken(request.headers.authorization));
        // To someone outside the school, its records do not exist.
        if (
          access === 'member' &&
          caller?.member === null &&
          path.includes(':')
        )
          throw notFound();
        response.locals.call = {
          ...(access === 'public' ? {} : admit(access, caller)),
          params: request.params,
          body:
            body === 'text/csv'
              ? (request.body ?? new Uint8Array())
              : parse(body, request.body),
          query: query && parse(query, request.query),
          response,
        };
        next();
      };

      const answer: RequestHandler = async (_request, response) => {
        response.setHeader('Cache-Control', 'no-store');
        const result = await handler(response.locals.call);
        if (!reply) response.status(204).end();
        else if (reply !== 'text/csv') {
          if (status) response.status(status);
          response.json(result);
        }
      };

      // The body is read first, so that rights are checked in the same tick as
      // they are used, and cannot be withdrawn in between.
      const readers = body ? [body === 'text/csv' ? readCsv : readJson] : [];
      app[method.toLowerCase() as 'post'](
        path,
        ...readers,
        check,
        ...guards,
        answer
      );
    },
  };
}
