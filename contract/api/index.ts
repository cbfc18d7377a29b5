import type * as z from 'zod';
import { accountsApi } from './accounts';
import { devicesApi } from './devices';
import { drillsApi } from './drills';
import { emergenciesApi } from './emergencies';
import { healthApi } from './health';
import { logApi } from './log';
import { membersApi } from './members';
import { privacyApi } from './privacy';
import { readinessApi } from './readiness';
import { reportsApi } from './reports';
import { schoolsApi } from './schools';
import { shiftsApi } from './shifts';
import { sitesApi } from './sites';
import { staffImportApi } from './staffImport';

export const endpoints = {
  ...accountsApi,
  ...devicesApi,
  ...drillsApi,
  ...emergenciesApi,
  ...healthApi,
  ...logApi,
  ...membersApi,
  ...privacyApi,
  ...readinessApi,
  ...reportsApi,
  ...schoolsApi,
  ...shiftsApi,
  ...sitesApi,
  ...staffImportApi,
};

export type Endpoints = typeof endpoints;
export type EndpointKey = keyof Endpoints;

type ParamNames<Path> = Path extends `${string}/:${infer Name}/${infer Rest}`
  ? Name | ParamNames<`/${Rest}`>
  : Path extends `${string}/:${infer Name}`
    ? Name
    : never;

export type ParamsOf<Key extends EndpointKey> = Record<ParamNames<Key>, string>;

/** What a caller sends as the `body` or `query`. */
export type InputOf<Key extends EndpointKey, Part extends 'body' | 'query'> =
  Endpoints[Key] extends Record<Part, infer Schema>
    ? Schema extends 'text/csv'
      ? Uint8Array | string
      : z.input<Schema>
    : undefined;

/** The `body` or `query` once the server has checked it. */
export type ParsedOf<Key extends EndpointKey, Part extends 'body' | 'query'> =
  Endpoints[Key] extends Record<Part, infer Schema>
    ? Schema extends 'text/csv'
      ? Uint8Array
      : z.output<Schema>
    : undefined;

export type ReplyOf<Key extends EndpointKey> = Endpoints[Key] extends {
  reply: infer Schema;
}
  ? Schema extends 'text/csv'
    ? string
    : z.output<Schema>
  : void;
