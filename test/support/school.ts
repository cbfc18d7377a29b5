import { randomUUID } from 'node:crypto';

function newAddress() {
  return `${randomUUID().slice(0, 8)}@school.example`;
}

/** A school set up through the API, with `admin` and a first `site`. */
export class School {
  allDayShifts = new Map();

  static async create(
    world,
    {
      name = 'Istituto Verdi',
      siteName = 'Main building',
      timeZone = 'Europe/Rome',
    } = {}
  ) {
    const admin = await world.signIn(newAddress());
    await admin.ok('POST /schools', {
      name,
      siteName,
      displayName: 'Head',
      timeZone,
    });
    await admin.loadMembership();
    await admin.registerDevice();
    const { school, sites } = await admin.ok('GET /me');
    return Object.assign(new School(), school, {
      world,
      admin,
      site: sites[0],
    });
  }

  addSite(name) {
    return this.admin.ok('POST /sites', { name });
  }

  /** Covers every hour of the week, unless told otherwise. */
  addShift(fields = {}) {
    return this.admin.ok('POST /shifts', {
      name: `Shift ${randomUUID().slice(0, 4)}`,
      siteId: this.site.id,
      weekdays: [1, 2, 3, 4, 5, 6, 7],
      start: '00:00',
      end: '00:00',
      ...fields,
    });
  }

  /** Someone who has used the invite code, and is still marked New. */
  async join(displayName, email = newAddress()) {
    const person = await this.world.signIn(email);
    await person.ok('POST /schools/join', {
      inviteCode: this.inviteCode,
      displayName,
    });
    await person.loadMembership();
    return person;
  }

  async allDay(site) {
    if (!this.allDayShifts.has(site.id))
      this.allDayShifts.set(site.id, this.addShift({ siteId: site.id }));
    return this.allDayShifts.get(site.id);
  }

  /** A confirmed member with a device. A role holder is always on shift. */
  async add(
    displayName,
    {
      roles = [],
      site = this.site,
      shifts,
      isAdmin = false,
      device = true,
      email,
    } = {}
  ) {
    const person = await this.join(displayName, email);
    await this.admin.ok(`PATCH /members/${person.id}`, {
      roles,
      mainSiteId: site.id,
      isAdmin,
    });
    shifts ??= roles.length ? [await this.allDay(site)] : [];
    if (shifts.length) {
      await this.admin.ok(`PUT /members/${person.id}/assignments`, {
        shiftIds: shifts.map(shift => shift.id),
      });
    }
    await person.loadMembership();
    if (device) await person.registerDevice();
    return person;
  }
}
