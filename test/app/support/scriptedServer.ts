import { EventEmitter } from 'node:events';
import axios from 'axios';
import { io } from 'socket.io-client';
import { ERROR_STATUS } from '@/contract/errors';
import { NOW } from './fixtures';

export function refusal(code, details = {}) {
  return { error: { code, message: code, ...details } };
}

export function unreachable() {
  throw new Error('Network Error');
}

function matches(key, line) {
  return new RegExp(`^${key.replace(/:\w+/g, '[^/]+')}$`).test(line);
}

/**
 * Answers by endpoint key, with a value or a function of `{ body, query }`.
 * It shows how screens take an answer; test/server shows that it is the true one.
 */
export function createScriptedServer({ me, emergencies, replies }) {
  const socket = Object.assign(new EventEmitter(), {
    active: true,
    io: { opts: {}, on: (name, listener) => socket.on(name, listener) },
    connect: () => Promise.resolve().then(() => socket.emit('connect')),
    disconnect: () => {},
  });
  const calls = [];
  const server = {
    replies: {
      'GET /me': me,
      'GET /emergencies': { rows: emergencies, serverTime: NOW },
      'POST /devices': {},
      'POST /emergencies/:id/seen': '',
      'DELETE /auth/session': '',
      ...replies,
    },
    /** The `{ body, query }` of each call to that endpoint so far. */
    calls: key => calls.filter(({ line }) => matches(key, line)),
    /** Sends a live event, or `connect`, `ping` or `disconnect`. */
    emit: (name, ...payload) => void socket.emit(name, ...payload),
  };

  io.mockReturnValue(socket);
  axios.request.mockImplementation(async ({ method, url, data, params }) => {
    const call = { line: `${method} ${url}`, body: data, query: params };
    calls.push(call);
    const key = Object.keys(server.replies).find(key =>
      matches(key, call.line)
    );
    const reply = server.replies[key] ?? refusal('notFound');
    const answer = typeof reply === 'function' ? await reply(call) : reply;
    const status = ERROR_STATUS[answer?.error?.code] ?? 200;
    return { status, data: answer, headers: {} };
  });
  return server;
}
