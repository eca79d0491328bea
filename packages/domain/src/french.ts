/** Keeps French punctuation, and a figure's unit, on the line of the word before. */
export function unbreakable(text: string): string {
  return text
    .replace(/ (?=[:;?!»%€])|(«) /g, '$1\u00a0')
    .replace(/(\d) (?=(h|min|s|[KM]o)(?![\wÀ-ÿ’]))/g, '$1\u00a0')
}

/** "du Dr Roux", "d’Anne Roux", "de Léa Roux". */
export function de(name: string): string {
  if (name.startsWith('Dr ')) return `du ${name}`
  return /^[aeiouàâäéèêëîïôöùûü]/i.test(name) ? `d’${name}` : `de ${name}`
}

/** "au Dr Roux", "à Léa Roux". */
export function à(name: string): string {
  return name.startsWith('Dr ') ? `au ${name}` : `à ${name}`
}

/** `Intl` writes "1 mars", where French has "1er mars". */
export function withFirstOfMonth(date: string, locale: string): string {
  return locale.startsWith('fr') ? date.replace(/(^|\s)1(?=\s[a-zé]{2})/, '$11er') : date
}
