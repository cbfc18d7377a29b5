import { ERROR_STATUS } from '@/contract/errors';
import { FIELD_PROBLEMS } from '@/contract/fields';
import english from '@/locales/en';
import englishMail from '@/locales/en/mail';
import { createFormat } from '@/locales/format';
import { i18n } from '@/locales/i18n';
import italian from '@/locales/it';
import italianMail from '@/locales/it/mail';

/** Each key, with the placeholders that its text holds. A count may be a word. */
function shapeOf(texts) {
  if (typeof texts === 'string') {
    const names = new Set(texts.match(/{{\w+/g));
    names.delete('{{count');
    return texts ? [...names].sort() : 'empty';
  }
  return Object.fromEntries(
    Object.entries(texts).map(([key, text]) => [key, shapeOf(text)])
  );
}

test('Italian has every key and placeholder of English, and no others', () => {
  expect(shapeOf([italian, italianMail])).toEqual(
    shapeOf([english, englishMail])
  );
});

test('every refusal and field problem has its words', () => {
  expect(Object.keys(english.errors)).toEqual(
    expect.arrayContaining(Object.keys(ERROR_STATUS))
  );
  expect(Object.keys(english.validation)).toEqual(
    expect.arrayContaining(FIELD_PROBLEMS)
  );
});

describe('formatting for a school in Rome', () => {
  const en = createFormat('en', 'Europe/Rome', i18n.getFixedT('en'));
  const italiano = createFormat('it', 'Europe/Rome', i18n.getFixedT('it'));

  test('a late SOS falls on the school’s next day', () => {
    expect(en.dateTime('2027-07-01T22:30:00Z')).toBe('2 Jul 2027, 00:30');
    expect(italiano.dateTime('2027-07-01T22:30:00Z')).toBe('2 lug 2027, 00:30');
    expect(italiano.day('2027-07-01T22:30:00Z')).toBe('2027-07-02');
  });

  test('a calendar day is the same day west of Greenwich', () => {
    expect(
      createFormat('en', 'Pacific/Honolulu', i18n.t).calendarDate('2027-07-01')
    ).toBe('1 Jul 2027');
  });

  test.each([
    [[5, 1, 2, 3], 'Mon–Wed, Fri'],
    [[6, 7], 'Sat, Sun'],
    [[1, 2, 3, 4, 5, 6, 7], 'Every day'],
  ])('weekdays %j read %s', (days, text) => {
    expect(en.weekdays(days)).toBe(text);
  });

  test.each([
    [-500, '0 s', '00:00'],
    [245_900, '4 min 05 s', '04:05'],
    [3_725_000, '1 h 02 min', '1:02:05'],
  ])('%i ms reads %s and %s', (ms, duration, stopwatch) => {
    expect([en.duration(ms), en.stopwatch(ms)]).toEqual([duration, stopwatch]);
  });

  test('time since takes the right plural', () => {
    const hours = count => italiano.ago(0, count * 3_600_000);
    expect([0, 1, 2, 24, 72].map(hours)).toEqual([
      'adesso',
      '1 ora fa',
      '2 ore fa',
      '1 giorno fa',
      '3 giorni fa',
    ]);
  });
});
