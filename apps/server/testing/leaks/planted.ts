/** Patient data that tests plant, and the search for it in what leaves the product. */
import { Buffer } from 'node:buffer'

export const PLANTED = {
  firstName: 'Xanthéline',
  lastName: 'Zorglub',
  insuranceNumber: '252037511512345',
  fileName: 'Biopsie rénale Quokka.png',
  message: 'Her wombatitis is back since Tuesday',
  question: 'Should the axolotlemia be treated before surgery?',
}

/** A part is a leak too, so each is known by its rarest word, and the number without its key. */
const TELLTALES = {
  firstName: 'xantheline',
  lastName: 'zorglub',
  insuranceNumber: '2520375115123',
  fileName: 'renalequokka',
  message: 'wombatitis',
  question: 'axolotlemia',
}

export const ALL_PLANTED = Object.values(PLANTED).join(', ')

/** An error's message that quotes it all, on lines that look like the frames of a stack. */
export const POSING_MESSAGE = [
  ALL_PLANTED,
  `    at ${PLANTED.firstName} (/srv/apps/server/${PLANTED.lastName}.js:12:3)`,
  `${PLANTED.firstName}@http://localhost/assets/${PLANTED.insuranceNumber}.js:1:2`,
].join('\n')

const fromHex = (_: string, hex: string) => String.fromCharCode(Number.parseInt(hex, 16))
/** Bytes, held one to a character, may be UTF-8 or Latin-1. */
const readings = (bytes: string) => [bytes, Buffer.from(bytes, 'latin1').toString()]

function decodings(text: string): string[] {
  const unescaped = text.replace(/\\u([\da-f]{4})/gi, fromHex).replace(/\\[nr]/g, '\n')
  const unwrapped = unescaped.replace(/=?[\r\n]+ ?/g, '')
  // A run of base64 may start at any place in a group of four.
  const base64 = (unwrapped.match(/[\w+/-]{10,}/g) ?? []).flatMap((run) =>
    [0, 1, 2, 3].map((start) => Buffer.from(run.slice(start), 'base64').toString('latin1')),
  )
  return [
    unwrapped,
    ...[unwrapped.replace(/[%=]([\da-f]{2})/gi, fromHex), base64.join(' ')].flatMap(readings),
  ]
}

/** The names of the planted values that `text` holds, whatever their case, accents, spacing or encoding. */
export function leaksIn(text: string): string[] {
  const plain = [text, ...decodings(text)]
    .map((one) =>
      one
        .normalize('NFD')
        .toLowerCase()
        .replace(/[^a-z\d]/g, ''),
    )
    .join(' ')
  return Object.keys(TELLTALES).filter((name) => plain.includes(TELLTALES[name]))
}
