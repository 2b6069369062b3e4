import type { PersonName } from '~/models/records/client';
import { foldText } from '~/models/text';

const PHONE_FRAGMENT = /^[\d+().\-/]+$/;

/** Phone numbers that end in the same digits are the same line, with or without a country code. */
const SIGNIFICANT_PHONE_DIGITS = 9;
const MIN_PHONE_DIGITS = 6;

function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/** Folds a name so that "O'Neil" equals "oneil" and "García-López" equals "garcia lopez". */
function foldName(name: string): string {
  return foldText(name.replace(/['’`´]/g, '').replace(/[-,]/g, ' '));
}

/** Orders by last name, then first name. The separator sorts before a space, so "Ruiz" precedes "Ruiz Díaz". */
export function buildClientSortKey({ firstName, lastName }: PersonName): string {
  return `${foldName(lastName)}\t${foldName(firstName)}`;
}

export function buildClientSearchKey(client: PersonName & { phone: string }): string {
  return `${foldName(client.firstName)} ${foldName(client.lastName)} ${extractDigits(client.phone)}`;
}

/** Splits a query into terms. A client matches when her search key contains every term. */
export function parseSearchTerms(query: string): string[] {
  const joinedDigits = foldText(query).replace(/(\d)[\s().\-/]+(?=\d)/g, '$1');
  return joinedDigits
    .split(' ')
    .flatMap((word) =>
      PHONE_FRAGMENT.test(word)
        ? extractDigits(word).slice(-SIGNIFICANT_PHONE_DIGITS)
        : foldName(word).split(' '),
    )
    .filter((term) => term !== '');
}

/** Returns the digits that identify a phone line, or null when `phone` has too few to compare. */
export function getPhoneSuffix(phone: string): string | null {
  const digits = extractDigits(phone);
  return digits.length < MIN_PHONE_DIGITS ? null : digits.slice(-SIGNIFICANT_PHONE_DIGITS);
}

/** Returns the letter that a client is listed under, or "#" when her last name starts with no cased letter. */
export function getIndexLetter({ lastName }: PersonName): string {
  const [initial = ''] = foldName(lastName);
  return initial.toUpperCase() === initial ? '#' : initial.toUpperCase();
}
