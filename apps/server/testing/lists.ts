import { readFileSync } from 'node:fs'

export const savedList = (name: string) => readFileSync(new URL(`./fixtures/lists/${name}`, import.meta.url))

export const csv = (...lines: string[]) => Buffer.from(`${lines.join('\r\n')}\r\n`)

export const HEADER = 'Nom;Prénom;Date de naissance;Sexe'

/** Rows under `HEADER`, of people who resemble nobody else. */
export const strangers = (count: number) =>
  Array.from({ length: count }, (_, index) => `Nom${index};Prénom${index};25/03/${1930 + (index % 80)};F`)
