/** The sockets of the parties that this server holds, and what each has been told. */
import { type Party, ROOM_SILENCE_LIMIT_MS, type RoomServerFrame, type Signal } from '@telemed/contract/room'
import { perServer, type Services } from '#core/services'
import { ROOMS_SWEEP } from '#core/sweeps'
import type { Seat } from './seats'

export interface Line {
  id: string
  actId: string
  partyId: string
  /** By this machine's clock. */
  heardAt: number
  isOpen: boolean
  /** Its party has hung up. */
  hasLeft?: true
  /** Undefined until the first room frame. */
  told?: { text: string; partyIds: string[] }
  /** Those who it knows, or need not know, to have gone. */
  gone: Set<string>
  /** Signals from a party on another server, which came before the news of that party. */
  early: Passed[]
  /** Takes from what it may send through the database, to parties on other servers. */
  mayRelay(characters: number): boolean
  send(frame: RoomServerFrame): void
  close(): void
}

interface Passed {
  actId: string
  from: string
  to: string
  signal: Signal
}

const SIGNALS = 'signals'
/** An offer and its candidates. What is dropped, the parties repeat. */
const MAX_EARLY = 40

/** By act. A line that has closed stays until the sweep has recorded it. */
export const localLines = perServer((services) => {
  const rooms = new Map<string, Set<Line>>()
  services.hub.subscribe<Passed>(SIGNALS, (passed) => deliver(services, passed))
  return rooms
})

export function linesOf(services: Services, actId: string): Line[] {
  return [...(localLines(services).get(actId) ?? [])]
}

export function addLine(services: Services, line: Line): void {
  const rooms = localLines(services)
  for (const older of linesOf(services, line.actId)) if (older.partyId === line.partyId) older.close()
  rooms.set(line.actId, (rooms.get(line.actId) ?? new Set()).add(line))
  services.nudge(ROOMS_SWEEP)
}

export function passSignal(services: Services, sender: Line, to: string, signal: Signal): void {
  if (!sender.told?.partyIds.includes(to)) return
  const passed = { actId: sender.actId, from: sender.partyId, to, signal }
  if (!deliver(services, passed) && sender.mayRelay(JSON.stringify(signal).length))
    services.hub.tellOthers(SIGNALS, passed)
}

/** Says whether the addressee is on this server. */
function deliver(services: Services, passed: Passed): boolean {
  const { actId, from, to, signal } = passed
  const line = linesOf(services, actId).find(({ partyId, isOpen }) => isOpen && partyId === to)
  if (line?.told?.partyIds.includes(from)) line.send({ type: 'signal', from, signal })
  else if (line && line.early.length < MAX_EARLY) line.early.push(passed)
  return line !== undefined
}

export function isAway({ lineId, silentMs }: Seat): boolean {
  return lineId === null || silentMs > ROOM_SILENCE_LIMIT_MS
}

/** Tells one party what has changed in its room. */
export function tell(line: Line, seats: Seat[], lastMessageSeq: number): void {
  const own = seats.find(({ partyId }) => partyId === line.partyId)
  if (own?.lineId === line.id && own.ended && own.ended !== 'left')
    line.send({ type: 'ended', because: own.ended })
  // It may have come back through another server. If the database lost its seat, it joins again.
  if (own?.lineId !== line.id || own.ended) return line.close()

  for (const { partyId, ended } of seats) {
    if (ended && !line.gone.has(partyId)) line.send({ type: 'left', partyId })
    line.gone[ended ? 'add' : 'delete'](partyId)
  }
  const parties = seats
    .filter(({ ended }) => !ended)
    .map((seat): Party => {
      const { partyId: id, holder, admitted } = seat
      return { id, role: holder.role, name: holder.name, admitted, away: isAway(seat) }
    })
  const room = { parties, lastMessageSeq: own.admitted ? lastMessageSeq : 0 }
  const text = JSON.stringify(room)
  if (text !== line.told?.text) line.send({ type: 'room', room })
  const partyIds = parties.map(({ id }) => id)
  line.told = { text, partyIds }

  for (const { from, signal } of line.early)
    if (partyIds.includes(from)) line.send({ type: 'signal', from, signal })
  line.early = line.early.filter(({ from }) => !partyIds.includes(from) && !line.gone.has(from))
}
