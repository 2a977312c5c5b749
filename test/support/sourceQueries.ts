// Reads Firestore queries out of the source, so that none depends on a test running it. A query
// that is built in a way this can't follow is an error, and is never passed over.
import ts from 'typescript';

const FILTERS = {
  '==': 'EQUAL',
  in: 'EQUAL',
  'array-contains': 'CONTAINS',
  'array-contains-any': 'CONTAINS',
};
const NARROWS = /^(where|whereOnce|orderBy)$/;
const NEEDS_NO_INDEX = /^(limit|select|count|startAt|startAfter|endAt|endBefore)$/;

const nameOf = ({ expression }) => (expression.name ?? expression).text ?? '';
const isMethod = (call) => ts.isPropertyAccessExpression(call.expression);

function placeOf(node) {
  const file = node.getSourceFile();
  return `${file.fileName}:${file.getLineAndCharacterOfPosition(node.getStart()).line + 1}`;
}

function lostAt(node) {
  throw new Error(`Can't follow the query through ${node.getText()} at ${placeOf(node)}`);
}

/** Thrown where a value depends on a branch or on a caller, to read the query once for each. */
class Fork {
  constructor(at, ways) {
    Object.assign(this, { at, ways });
  }
}

export function queriesIn(folder) {
  const files = ts.sys.readDirectory(folder, ['.ts'], ['**/__tests__']);
  const program = ts.createProgram(files, { noResolve: true, noLib: true, types: [] });
  const checker = program.getTypeChecker();
  const calls = [];
  function gather(node) {
    if (ts.isCallExpression(node)) calls.push(node);
    ts.forEachChild(node, gather);
  }
  program.getSourceFiles().forEach(gather);
  const unread = new Set(calls.filter((call) => NARROWS.test(nameOf(call))));

  /** The expressions that `node` stands for, with lists spread out. */
  function valuesOf(node, taken) {
    const follow = (...nodes) => nodes.flatMap((each) => valuesOf(each, taken));
    function choose(at, ways) {
      if (ways.length === 0) lostAt(node);
      if (!taken.has(at)) throw new Fork(at, ways);
      return taken.get(at);
    }

    if (ts.isArrayLiteralExpression(node)) return follow(...node.elements);
    if (ts.isSpreadElement(node) || ts.isParenthesizedExpression(node))
      return follow(node.expression);
    if (ts.isConditionalExpression(node))
      return follow(choose(node, [node.whenTrue, node.whenFalse]));
    if (!ts.isIdentifier(node)) return [node];

    const symbol = checker.getSymbolAtLocation(node);
    const declared =
      (symbol.flags & ts.SymbolFlags.Alias ? checker.getAliasedSymbol(symbol) : symbol)
        .valueDeclaration ?? lostAt(node);
    if (!ts.isParameter(declared)) return follow(declared.initializer ?? lostAt(node));

    const owner = declared.parent;
    const name = (owner.name ?? owner.parent.name)?.text;
    const given = choose(
      owner,
      calls.filter((call) => nameOf(call) === name),
    ).arguments;
    const at = owner.parameters.indexOf(declared);
    return follow(...given.slice(at, declared.dotDotDotToken ? undefined : at + 1));
  }

  /** A query's collection and each field that it filters or sorts by, in order. */
  function partsOf(node, taken) {
    return valuesOf(node, taken).flatMap((call) => {
      if (!ts.isCallExpression(call)) lostAt(call);
      unread.delete(call);
      const [name, given] = [nameOf(call), call.arguments];
      const text = (argument) => valuesOf(argument, taken)[0].text ?? lostAt(argument);

      if (name === 'collection') return { collection: text(given.at(-1)) };
      if (name === 'query') return given.flatMap((argument) => partsOf(argument, taken));
      if (name === 'matching') {
        const { pos, end } = checker.getSymbolAtLocation(call.expression).valueDeclaration;
        for (const inner of unread) {
          if (inner.getSourceFile() === call.getSourceFile() && inner.pos > pos && inner.end <= end)
            unread.delete(inner);
        }
        return given[0].properties.map((each) => ({ field: each.name.text, kind: 'EQUAL' }));
      }

      if (!NARROWS.test(name) && !NEEDS_NO_INDEX.test(name)) lostAt(call);
      const before = isMethod(call) ? partsOf(call.expression.expression, taken) : [];
      // Every index ends with the document's id.
      if (NEEDS_NO_INDEX.test(name) || given[0].getText().endsWith('documentId()')) return before;
      const how = given[1] && text(given[1]);
      const kind = FILTERS[how] ?? (how === 'desc' ? 'DESCENDING' : 'ASCENDING');
      return [...before, { field: text(given[0]), kind }];
    });
  }

  function readings(call, taken) {
    try {
      const [{ collection }, ...fields] = partsOf(call, taken);
      return [{ collection, fields, from: [call, ...taken.values()].map(placeOf) }];
    } catch (fork) {
      if (!(fork instanceof Fork)) throw fork;
      return fork.ways.flatMap((way) => readings(call, new Map(taken).set(fork.at, way)));
    }
  }

  const endsChain = (call) => NARROWS.test(nameOf(call)) && !NARROWS.test(call.parent.name?.text);
  const queries = calls
    .filter((call) => (isMethod(call) ? endsChain(call) : nameOf(call) === 'query'))
    .flatMap((call) => readings(call, new Map()));
  unread.forEach(lostAt);
  return queries;
}
