import { existsSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { parseEnv } from 'node:util';
import express from 'express';
import * as z from 'zod';

export function isLoopback(host: string): boolean {
  return /^((.+\.)?localhost|127(\.\d+){3}|\[?::1\]?)$/.test(host);
}

function isSafeOrigin(text: string): boolean {
  if (!URL.canParse(text)) return false;
  const { href, origin, protocol, hostname } = new URL(text);
  const isPrivate =
    protocol === 'https:' || (protocol === 'http:' && isLoopback(hostname));
  return isPrivate && href === `${origin}/`;
}

function isProxyList(text: string): boolean {
  try {
    express().set('trust proxy', text);
    // Express would take a bare number for an IP address.
    return !/^\d+$/.test(text);
  } catch {
    return false;
  }
}

function whole(min: number, max: number): z.ZodCoercedNumber {
  const problem = `must be a whole number from ${min} to ${max}`;
  return z.coerce
    .number(problem)
    .int(problem)
    .min(min, problem)
    .max(max, problem);
}

const required = z.string('is missing');

const storage = z.object({
  DATABASE_PATH: z.string().default('data/aidbell.sqlite'),
  BACKUP_DIR: z.string().optional(),
  BACKUP_EVERY_HOURS: whole(1, 168).default(6),
  BACKUP_KEEP: whole(1, 1000).default(28),
});

const everything = storage
  .extend({
    PUBLIC_URL: required
      .refine(
        isSafeOrigin,
        'must be an https address with no path, such as https://aidbell.school.example'
      )
      .transform(text => new URL(text).origin),
    HOST: z.string().default('127.0.0.1'),
    PORT: whole(1, 65535).default(3000),
    TRUST_PROXY: z
      .string()
      .refine(
        isProxyList,
        'must list IP addresses or subnets, separated by commas'
      )
      .default('loopback'),
    SMTP_HOST: required.regex(
      /^[\w.-]+$|^[\da-f:]+$/i,
      'must be a host name, with no scheme or port'
    ),
    SMTP_PORT: whole(1, 65535).default(587),
    SMTP_USER: z.string().optional(),
    SMTP_PASSWORD: z.string().optional(),
    MAIL_FROM: required.regex(/^.*\S@\S+$/, 'must hold a mail address'),
    LOG_LEVEL: z
      .enum(['error', 'warn', 'info'], 'must be error, warn or info')
      .default('info'),
  })
  .refine(given => !given.SMTP_USER || given.SMTP_PASSWORD, {
    path: ['SMTP_PASSWORD'],
    error: 'is missing, though SMTP_USER is set',
  })
  .refine(given => !given.SMTP_PASSWORD || given.SMTP_USER, {
    path: ['SMTP_USER'],
    error: 'is missing, though SMTP_PASSWORD is set',
  });

export type StorageSettings = z.infer<typeof storage> & { BACKUP_DIR: string };
export type Settings = z.infer<typeof everything> & StorageSettings;

function read<Values extends z.infer<typeof storage>>(
  schema: z.ZodType<Values>
): Values & StorageSettings {
  // Unlike loadEnvFile, TextDecoder drops the byte-order mark that editors add.
  const saved =
    existsSync('.env') &&
    parseEnv(new TextDecoder().decode(readFileSync('.env')));
  const given = Object.entries({ ...saved, ...process.env }).filter(
    ([, value]) => value
  );
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (error) {
    const lines = error.issues.map(
      ({ path, message }) => `  ${path.join()} ${message}`
    );
    throw new Error(
      `Check these settings (see docs/deployment.md):\n${lines.join('\n')}`
    );
  }
  return {
    ...data,
    BACKUP_DIR: data.BACKUP_DIR ?? join(dirname(data.DATABASE_PATH), 'backups'),
  };
}

/** From the environment, then `.env`. The error names each one at fault. */
export function readSettings(): Settings {
  return read(everything);
}

export function readStorageSettings(): StorageSettings {
  return read(storage);
}
