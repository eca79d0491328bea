import ts from 'typescript'

/** Spelt the same in both languages. */
const SAME = new Set(
  `absence addendum code conclusion conversation conversations date description document documents e-mail expert
  fhir message messages min notifications page participants patient patients pdf profession question sms telemed type
  urgent`.split(/\s+/),
)

/** A language goes by its own name, and a command by its only one. */
const UNTRANSLATED = /^(English|Français|telemed .*)$/

/** The props and fields through which words reach a person. */
const WORDED =
  /^(aria-label|accessibility(Label|Hint)|placeholder|alt|text|hint|(sub)?title|label|[a-z]+Label)$/

const isLiteral = (node: ts.Node): node is ts.StringLiteralLike | ts.TemplateExpression =>
  ts.isStringLiteralLike(node) || ts.isTemplateExpression(node)

function textOf(node: ts.StringLiteralLike | ts.TemplateExpression): string {
  return ts.isTemplateExpression(node)
    ? [node.head, ...node.templateSpans.map(({ literal }) => literal)].map(({ text }) => text).join('#')
    : node.text
}

function everyNode(node: ts.Node): ts.Node[] {
  const nodes = [node]
  for (const each of nodes) each.forEachChild((child) => void nodes.push(child))
  return nodes
}

/** The texts under a node, less those that are only compared with. */
const textsIn = (node: ts.Node): string[] =>
  everyNode(node)
    .filter(isLiteral)
    .filter(({ parent }) => !ts.isBinaryExpression(parent) && !ts.isLiteralTypeNode(parent))
    .map(textOf)

const needsTranslating = (text: string): boolean =>
  !UNTRANSLATED.test(text) &&
  (text.toLowerCase().match(/\p{L}[\p{L}-]+/gu) ?? []).some((word) => !SAME.has(word))

const nameOf = (node: ts.Node): string | undefined => (node as ts.NamedDeclaration).name?.getText()

const isTable = (node: ts.Node): boolean =>
  ts.isCallExpression(node) && node.expression.getText() === 'defineTexts'

/** The app's `[English, French]`, the server's `en` and `fr`, and the rows of its pushes. */
function pairsIn(nodes: ts.Node[], file: string): [ts.Node, ts.Node][] {
  const pairs: (readonly (ts.Node | undefined)[])[] = []
  for (const node of nodes) {
    if (ts.isArrayLiteralExpression(node) && ts.isPropertyAssignment(node.parent)) {
      if (isTable(node.parent.parent.parent) || file.endsWith('pushes/wording.ts'))
        pairs.push(node.elements.slice(-2))
    }
    if (ts.isCallExpression(node) && file.endsWith('mails.ts') && node.expression.getText() === 'notice')
      pairs.push(node.arguments)
    if (ts.isPropertyAssignment(node) && nameOf(node) === 'fr')
      pairs.push([node.parent.properties.find((other) => nameOf(other) === 'en'), node])
    if (ts.isVariableDeclaration(node) && nameOf(node) === 'fr')
      pairs.push([nodes.find((other) => ts.isVariableDeclaration(other) && nameOf(other) === 'en'), node])
  }
  return pairs.filter((pair): pair is [ts.Node, ts.Node] => !!pair[0] && !!pair[1])
}

function frenchFault(text: string, english: string[], isTypeset: boolean): string | false {
  if (english.includes(text) && needsTranslating(text)) return 'Copied from the English'
  if (/\p{L}'\p{L}|\.\.\.|["“”]/u.test(text)) return 'Not French punctuation'
  if (/\p{L}[;?!](\s|$)|\p{L}:\s|«\S|\S»/u.test(text)) return 'No space at the punctuation'
  if (/\p{L}\((e|ère|s)\)/u.test(text)) return 'An ending in brackets'
  return !isTypeset && / [:;?!»]|« /.test(text) && 'Needs a no-break space'
}

/** What a person would read of an expression, leaving aside its conditions and calls. */
function shownBy(node: ts.Node | undefined): string[] {
  if (!node) return []
  if (isLiteral(node)) return [textOf(node)]
  if (ts.isJsxExpression(node) || ts.isParenthesizedExpression(node)) return shownBy(node.expression)
  if (ts.isConditionalExpression(node)) return [node.whenTrue, node.whenFalse].flatMap(shownBy)
  const isFallback = ts.isBinaryExpression(node) && /^(&&|\|\||\?\?)$/.test(node.operatorToken.getText())
  return isFallback ? shownBy(node.right) : []
}

function writtenInPlace(node: ts.Node): string[] {
  if (ts.isJsxText(node)) return [node.text.trim()]
  if (ts.isJsxExpression(node) && !ts.isJsxAttribute(node.parent)) return shownBy(node)
  const isProp = ts.isJsxAttribute(node) || (ts.isPropertyAssignment(node) && !ts.findAncestor(node, isTable))
  return isProp && WORDED.test(nameOf(node) ?? '') ? shownBy(node.initializer) : []
}

/** What the type of a pair cannot see: texts that are empty, copied, badly punctuated, or in no pair at all. */
export function checkTexts(file: string, code: string): { pairs: number; faults: string[] } {
  const nodes = everyNode(ts.createSourceFile(file, code, ts.ScriptTarget.Latest, true))
  const isApp = file.startsWith('apps/app/')
  const pairs = pairsIn(nodes, file)
  const faults: string[] = []
  for (const pair of pairs) {
    const [english, french] = [textsIn(pair[0]), textsIn(pair[1])]
    const hasBlank = (texts: string[]): boolean => texts.some((text) => text.trim() === '')
    // An ending that a plural adds may be empty, but a whole text may not.
    const isPlain = !everyNode(pair[1]).some(ts.isConditionalExpression)
    if (isPlain && hasBlank(french) && !hasBlank(english)) faults.push(`Empty: ${english[0]}`)
    for (const text of french) {
      const fault = frenchFault(text, english, isApp)
      if (fault) faults.push(`${fault}: ${text}`)
    }
  }
  if (isApp && file.endsWith('.tsx'))
    faults.push(
      ...nodes
        .flatMap(writtenInPlace)
        .filter(needsTranslating)
        .map((text) => `In no pair: ${text}`),
    )
  return { pairs: pairs.length, faults }
}
