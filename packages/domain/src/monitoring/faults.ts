/** What may be told of an error: its kind and its place in the code. Its message can quote anything. */
export interface Fault {
  errorClass: string
  frames: Frame[]
}

export interface Frame {
  file: string
  lineNumber: number
  columnNumber: number
}

const MAX_CAUSES = 3
const MAX_FRAMES = 30
const MAX_LINE = 500

const ERROR_NAME = /^[A-Z][A-Za-z]{0,40}Error$/
const CLASS_NAME = /^[A-Z][A-Za-z]{3,40}$/
/** A file of the program, without the host or the folders before it. A page's address is none. */
const PLACE =
  /\b(node:[\w/]+|(?:node_modules|apps|packages|assets)\/[\w@./+-]+\.[cm]?[jt]sx?|index\.android\.bundle|main\.jsbundle)(?:[?#][\w=]*)?:(\d{1,7}):(\d{1,8})\)?$/

/** The error, then its causes. It takes anything that can be thrown, and never throws. */
export function faultsOf(thrown: unknown): [Fault, ...Fault[]] {
  try {
    const chain = [thrown]
    for (let link = thrown; isError(link) && chain.length <= MAX_CAUSES; link = link.cause) {
      if (link.cause === undefined || chain.includes(link.cause)) break
      chain.push(link.cause)
    }
    return [faultOf(thrown), ...chain.slice(1).map(faultOf)]
  } catch {
    // A getter threw, or a stack was not text.
    return [{ errorClass: 'UnreadableError', frames: [] }]
  }
}

/** An error of another realm, such as a frame's, is no instance of this one's `Error`. */
function isError(value: unknown): value is Error {
  return value instanceof Error || Object.prototype.toString.call(value) === '[object Error]'
}

function faultOf(error: unknown): Fault {
  if (!isError(error)) return { errorClass: 'NonError', frames: [] }
  const frames = callsOf(error)
    .split('\n')
    .flatMap((line) => {
      const [, file, row, column] = (line.length <= MAX_LINE && PLACE.exec(line)) || []
      return file ? [{ file, lineNumber: Number(row), columnNumber: Number(column) }] : []
    })
  return { errorClass: classOf(error), frames: frames.slice(0, MAX_FRAMES) }
}

/** A name can be assigned from data, so it must look like an error's. A constructor's is written in the code. */
function classOf({ name, constructor: kind }: Error): string {
  if (typeof name === 'string' && ERROR_NAME.test(name)) return name
  return CLASS_NAME.test(kind.name) ? kind.name : 'Error'
}

/** The stack without the message, whose lines could otherwise pose as frames. */
function callsOf({ stack = '', message }: Error): string {
  // Firefox and Safari list the calls alone, each as `name@file`.
  if (/^[^:\n]*@/.test(stack)) return stack
  const afterName = stack.replace(/^[^:\n]*/, '')
  const heading = message ? `: ${message}\n` : '\n'
  // If the message was changed later, nothing says where the first one ends.
  return afterName.startsWith(heading) ? afterName.slice(heading.length) : ''
}
