import { fold } from '@/contract/fold';
import type { Role } from '@/contract/vocabulary';

export type Column =
  | 'fullName'
  | 'name'
  | 'surname'
  | 'email'
  | 'roles'
  | 'role'
  | 'site'
  | 'shifts';

function squeeze(text: string): string {
  return fold(text).replace(/[^\p{L}\p{N}]/gu, '');
}

/** Matches whatever the case, accents, spaces and punctuation. */
function dictionary<Meaning extends string>(
  spellings: Record<Meaning, string>
): (text: string) => Meaning | undefined {
  const meanings = new Map<string, Meaning>();
  for (const meaning in spellings) {
    for (const word of spellings[meaning].split(','))
      meanings.set(squeeze(word), meaning);
  }
  return text => meanings.get(squeeze(text));
}

export const columnNamed = dictionary<Column>({
  fullName: `full name, display name, staff name, staff member, name and surname,
    nominativo, nome completo, nome e cognome, cognome e nome, nome cognome,
    cognome nome`,
  name: 'name, first name, given name, forename, nome',
  surname: 'surname, last name, family name, cognome',
  email: `email, mail, email address, work email, school email, indirizzo email,
    indirizzo mail, posta elettronica, indirizzo di posta elettronica,
    email istituzionale, mail istituzionale`,
  roles: 'roles, ruoli, incarichi, incarico',
  role: 'role, ruolo',
  site: 'site, main site, campus, sede, sede principale, sede di servizio, plesso',
  shifts: 'shifts, shift, turni, turno',
});

const roleWord = dictionary<Role>({
  firstAid: 'first aid, first aider, primo soccorso, pronto soccorso',
  aed: 'AED, defibrillator, DAE, defibrillatore, BLSD',
  medicine: `medicine, medicines, medication, life-saving medicine, farmaci,
    farmaco, farmaci salvavita, farmaco salvavita, somministrazione farmaci,
    medicinali`,
  coordinator: `coordinator, emergency, emergency coordinator,
    school emergency coordinator, coordinatore, coordinatrice, emergenza,
    emergenze, coordinatore emergenza, coordinatore emergenze,
    coordinatore dell'emergenza, coordinatore delle emergenze,
    coordinatrice dell'emergenza, coordinatrice delle emergenze`,
});

/** Also takes the holder's title: "AED officer", "addetta al DAE". */
export function roleNamed(text: string): Role | undefined {
  return roleWord(
    fold(text).replace(
      /^addett[oaie] (al |ai |alla |alle |all)?| officers?$/g,
      ''
    )
  );
}

/** An empty cell leaves roles or shifts as they are; these words clear them. */
export const saysNone = dictionary({ none: 'none, nessuno, nessuna' });
