import { expect, type Locator, type Page } from '@playwright/test';

export const DESKTOP = { viewport: { width: 1280, height: 800 } };

export const dialogOn = (page: Page) => page.getByRole('dialog').last();

export const press = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true }).click();

export const tick = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('checkbox', { name }).click();

/** A person's or a shift's card, which opens its dialog. */
export const cardOf = (page: Page, name: string) =>
  page.getByRole('button', { name: new RegExp(`^${name}`) });

/** Presses the top dialog's button, and waits until every dialog has closed. */
export async function finish(page: Page, name = 'Save') {
  await press(dialogOn(page), name);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function choose(page: Page, field: string, option: string) {
  await press(dialogOn(page), new RegExp(`^${field}`));
  await dialogOn(page).getByRole('radio', { name: option }).click();
}

export async function dialHour(page: Page, field: string, hour: number) {
  await press(dialogOn(page), new RegExp(`^${field}`));
  await dialogOn(page)
    .getByText(String(hour), { exact: true })
    .last()
    .click({ force: true });
  await press(dialogOn(page), 'Done');
}

export const SITES = [
  'Centrale',
  'Manzoni',
  'Rodari',
  'Sant’Anna',
  'Montessori',
];

/** A staff list as Excel saves it in Italy. */
export function staffSheet(people: number) {
  const names = ['Niccolò', 'Anna', 'Luca', 'Sofia', 'Omar', 'Giulia'];
  const roles = ['Primo soccorso, DAE', 'Coordinatore', 'Farmaci', '', '', ''];
  const rows = Array.from({ length: people }, (_, n) =>
    [
      n + 1,
      n ? `Rossi ${n}` : "D'Angelo",
      names[n % 6],
      `p${n}@school.example`,
      SITES[n % 5],
      roles[n % 6],
      n % 4 ? 'Mattina' : 'Mattina, Sera',
    ].join(';')
  );
  const lines = [
    '\ufeffPersonale 2027;;;;;;',
    ';;;;;;',
    'N.;Cognome;Nome;E-mail;Plesso;Ruoli;Turni',
    ...rows,
  ];
  return {
    name: 'personale.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n')),
  };
}

export async function chooseFile(
  page: Page,
  file: ReturnType<typeof staffSheet>
) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, /CSV/);
  await (await chooser).setFiles(file);
}
