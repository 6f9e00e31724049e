import { getLineInfo, parse, type AnyNode } from 'acorn';
import { full, fullAncestor } from 'acorn-walk';

// Both lists are allowlists. Check an addition against Espruino's src/jsparse.c and src/jswrap_*.c.
const SUPPORTED_NODE_TYPES = new Set(
  `ArrayExpression ArrowFunctionExpression AssignmentExpression BinaryExpression BlockStatement
  BreakStatement CallExpression ConditionalExpression ExpressionStatement ForOfStatement
  ForStatement FunctionDeclaration FunctionExpression Identifier IfStatement Literal
  LogicalExpression MemberExpression NewExpression ObjectExpression Program Property
  ReturnStatement SwitchCase SwitchStatement TemplateElement TemplateLiteral UnaryExpression
  VariableDeclaration VariableDeclarator WhileStatement`.split(/\s+/),
);
const SUPPORTED_METHODS = new Set(
  `assign ceil charCodeAt concat every floor forEach fromCharCode indexOf join keys map min
  padStart pow push round shift slice split subarray toString
  SHA256 buzz compact disconnect drawString erase eraseBonds fillRect flip getAddress getBattery
  getSecurityStatus hwRand kickWatchdog on read readJSON setAdvertising setBacklight setColor
  setFont setLocked setOptions setScanResponse setSecurity setServices updateServices writeJSON`.split(
    /\s+/,
  ),
);
// Espruino's lexer truncates longer tokens.
const MAX_IDENTIFIER_LENGTH = 63;

function findEnclosingFunction(ancestors: AnyNode[]): AnyNode | undefined {
  return ancestors
    .slice(0, -1)
    .findLast(({ type }) => type.includes('Function'));
}

function describeUnsupportedNode(
  node: AnyNode,
  ownPropertyNames: Set<string>,
): string | null {
  if (!SUPPORTED_NODE_TYPES.has(node.type)) {
    return node.type;
  }
  switch (node.type) {
    case 'Property':
      return node.computed ? 'computed property name' : null;
    case 'Literal':
      return node.regex ? 'regular expression' : null;
    case 'Identifier':
      return node.name.length > MAX_IDENTIFIER_LENGTH
        ? `identifier length ${node.name.length}`
        : null;
    case 'FunctionDeclaration':
    case 'FunctionExpression':
      return node.generator ? 'generator' : null;
    case 'SwitchStatement':
      return node.cases.slice(0, -1).some(({ test }) => !test)
        ? 'default before the last case'
        : null;
    case 'NewExpression':
      return node.callee.type === 'Identifier' &&
        node.callee.name === 'Uint8Array'
        ? null
        : 'constructor other than Uint8Array';
    case 'CallExpression': {
      const { callee } = node;
      if (
        callee.type !== 'MemberExpression' ||
        callee.property.type !== 'Identifier'
      ) {
        return null;
      }
      const { name } = callee.property;
      return SUPPORTED_METHODS.has(name) || ownPropertyNames.has(name)
        ? null
        : `method ${name}`;
    }
    default:
      return null;
  }
}

/** Throws a SyntaxError that lists everything in `source` that is not known to run on Espruino. */
export function checkDialect(source: string): void {
  const program = parse(source, { ecmaVersion: 2015 });
  const ownPropertyNames = new Set<string>();
  full(program, node => {
    if (node.type === 'Property' && node.key.type === 'Identifier') {
      ownPropertyNames.add(node.key.name);
    }
  });

  const problems: string[] = [];
  const usedNamesByFunction = new Map<AnyNode | undefined, Set<string>>();
  fullAncestor(program, (node, _state, ancestors) => {
    const enclosingFunction = findEnclosingFunction(ancestors);
    const usedNames = usedNamesByFunction.get(enclosingFunction) ?? new Set();
    usedNamesByFunction.set(enclosingFunction, usedNames);
    if (node.type === 'Identifier') {
      usedNames.add(node.name);
    }
    // Espruino executes as it parses, so it does not hoist declarations.
    const problem =
      node.type === 'FunctionDeclaration' && usedNames.has(node.id!.name)
        ? `use of ${node.id!.name} before its declaration`
        : describeUnsupportedNode(node, ownPropertyNames);
    if (problem) {
      problems.push(`line ${getLineInfo(source, node.start).line}: ${problem}`);
    }
  });
  if (problems.length > 0) {
    throw new SyntaxError(`Not supported on Espruino:\n${problems.join('\n')}`);
  }
}
