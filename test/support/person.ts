import { io } from 'socket.io-client';
import { fetchBody, sendRequest } from '@/dev/apiClient';
import { digest } from '@/server/accounts/sessions';

/** One signed-in device, as the server sees it. */
export class Person {
  /** What the socket has heard, as `{ name, payload }`. */
  events = [];

  constructor(world, email?, token?) {
    this.world = world;
    this.email = email;
    this.token = token;
  }

  get sessionId() {
    return digest(this.token);
  }

  /** `call('POST /sites', { name })` returns `{ status, headers, body }`. */
  call(requestLine, body?) {
    const { origin } = this.world;
    return sendRequest(requestLine, { origin, token: this.token, body });
  }

  /** Like `call`, but returns the body and throws unless the status is 2xx. */
  ok(requestLine, body?) {
    const { origin } = this.world;
    return fetchBody(requestLine, { origin, token: this.token, body });
  }

  async loadMembership() {
    this.member = (await this.ok('GET /me')).member;
    this.id = this.member.id;
  }

  async registerDevice(body = {}) {
    this.device = await this.ok('POST /devices', {
      platform: 'android',
      ...body,
    });
    return this.device;
  }

  connect() {
    this.disconnect();
    this.socket = io(this.world.origin, {
      transports: ['websocket'],
      forceNew: true,
      reconnection: false,
      extraHeaders: { authorization: `Bearer ${this.token}` },
    });
    this.socket.onAny((name, payload) =>
      name === 'settled' ? payload() : this.events.push({ name, payload })
    );
    return new Promise((resolve, reject) => {
      this.socket.once('connect', resolve).once('connect_error', reject);
    });
  }

  disconnect() {
    this.socket?.disconnect();
  }

  heard(name) {
    return this.events
      .filter(event => event.name === name)
      .map(event => event.payload);
  }

  /** What the gateway was given for this person's devices. */
  pushes(type = 'alarm') {
    return this.world.push.sends
      .filter(send => send.memberId === this.id && send.payload.type === type)
      .map(send => send.payload);
  }

  raise(level = 'conscious', rest = {}) {
    return this.ok('POST /emergencies', {
      level,
      siteId: this.member.mainSiteId,
      ...rest,
    });
  }

  /** `act(emergency, 'close', { outcome })`. */
  act(emergency, action, body?) {
    return this.ok(`POST /emergencies/${emergency.id}/${action}`, body);
  }

  attempt(emergency, action, body?) {
    return this.call(`POST /emergencies/${emergency.id}/${action}`, body);
  }

  read(emergency) {
    return this.ok(`GET /emergencies/${emergency.id}`);
  }
}
