import type { Role } from '@/contract/vocabulary';

export const SCHOOL = 'Istituto Ada Negri';
export const HEAD_TEACHER = 'Elena Ferri';

export const SITES = [
  {
    name: 'Main building',
    address: 'Via dei Tigli 12, Lodi',
    ambulanceEntrance: 'Green gate in Via Po, beside the gym',
    aedPlace: 'Entrance hall, left of the front office',
    medicinePlace: 'Locked cabinet in the infirmary, ground floor',
    places: ['Gym', 'Canteen', 'Playground', 'Science lab'],
  },
  {
    name: 'Riverside annex',
    address: 'Lungo Adda 4, Lodi',
    ambulanceEntrance: 'Staff car park, behind the building',
    aedPlace: 'Ground floor, by the stairs',
    medicinePlace: 'Staff room, top drawer',
    places: ['Workshop', 'Library', 'Sports field'],
  },
];

interface DemoPerson {
  name: string;
  /** An index into SITES. */
  site: number;
  roles: Role[];
  shifts: ('Day' | 'Night')[];
  isAdmin?: boolean;
}

const ALWAYS: DemoPerson['shifts'] = ['Day', 'Night'];

/** Each site has every role on shift at any hour. */
export const STAFF: DemoPerson[] = [
  { name: 'Anna Conti', site: 0, roles: [], shifts: [] },
  { name: 'Bruno Galli', site: 0, roles: ['firstAid'], shifts: ALWAYS },
  { name: 'Chiara Riva', site: 0, roles: ['aed'], shifts: ALWAYS },
  { name: 'Dario Okafor', site: 0, roles: ['medicine'], shifts: ALWAYS },
  { name: 'Fatima Amrani', site: 0, roles: ['firstAid'], shifts: ['Day'] },
  {
    name: 'Giorgio Sala',
    site: 0,
    roles: ['coordinator'],
    shifts: ALWAYS,
    isAdmin: true,
  },
  { name: 'Irene Costa', site: 1, roles: [], shifts: [] },
  {
    name: 'Luca Moretti',
    site: 1,
    roles: ['firstAid', 'medicine'],
    shifts: ALWAYS,
  },
  {
    name: "Niccolò D'Angelo",
    site: 1,
    roles: ['aed', 'coordinator'],
    shifts: ALWAYS,
  },
];
