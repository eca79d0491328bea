import type { Language } from '@telemed/domain/language'
import type { Instant } from '@telemed/domain/time'

export type Fact = [label: string, value: string]

export type Block =
  | { kind: 'title'; text: string; subtitle: string }
  | { kind: 'people'; people: { role: string; name: string; detail: string }[] }
  /** A panel is set on a tint, and a log in small type. */
  | { kind: 'panel' | 'facts' | 'log'; facts: Fact[] }
  | { kind: 'heading' | 'caption'; text: string }
  /** The first line of a signature is the name. */
  | { kind: 'text'; text: string; signature?: string[] }
  | { kind: 'item'; text: string; detail: string }

/** What a PDF says, as plain data that can cross to a worker. */
export interface Letter {
  title: string
  author: string
  language: Language
  createdAt: Instant
  /** On every page. */
  header: string
  footer: string
  /** "Page" and "of". */
  pageWords: [string, string]
  blocks: Block[]
}
