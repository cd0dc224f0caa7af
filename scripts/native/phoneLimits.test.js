// Node and browsers have much that phones lack, so no other test would notice it.
const {readFileSync} = require('node:fs');
const {buildSync} = require('esbuild');
const ts = require('typescript');

const LACKING_GLOBALS = `structuredClone TextDecoder Buffer crypto indexedDB
  localStorage document DOMParser Worker ReadableStream DecompressionStream
  FinalizationRegistry Iterator Temporal`.split(/\s+/);

/** By whatever they are called on. */
const LACKING_METHODS = `toSorted isSubsetOf isSupersetOf isDisjointFrom
  symmetricDifference formatToParts formatRange`.split(/\s+/);

const LACKING_MEMBERS = `Object.groupBy Map.groupBy Array.fromAsync
  Intl.PluralRules Intl.RelativeTimeFormat Intl.ListFormat Intl.DisplayNames
  Intl.Locale Intl.Segmenter Intl.DurationFormat Intl.supportedValuesOf
  AbortSignal.timeout AbortSignal.any URL.canParse URL.parse`.split(/\s+/);

/** What SQLite has learnt since 3.9, which Android 7 ships. */
const NEWER_SQL = {
  upsert: /\bDO (UPDATE|NOTHING)\b/,
  RETURNING: /\bRETURNING\b/,
  'a window or a filter': /\b(OVER|FILTER) ?\(/,
  'NULLS FIRST or LAST': /\bNULLS (FIRST|LAST)\b/,
  MATERIALIZED: /\bMATERIALIZED\b/,
  'a newer join': /\b(RIGHT|FULL)( OUTER)? JOIN\b/,
  'IS DISTINCT FROM': /\bDISTINCT FROM\b/,
  'TRUE or FALSE': /(=|\bIS( NOT)?) (TRUE|FALSE)\b/,
  'a row value': /(WHERE|AND|OR|SET) \([\w."]+(, [\w."]+)+\) ([<>=]|IN\b)/,
  'a changed column': /\b(RENAME|DROP) COLUMN\b/,
  'a generated column': /\bGENERATED ALWAYS\b/,
  'a strict table': /\) STRICT\b/,
  'a newer function':
    /\b(iif|jsonb?_\w+|pragma_\w+|unixepoch|concat(_ws)?|string_agg|octet_length|unhex|floor|ceil|pow|sqrt)\(/,
  'a newer tokenizer option': /remove_diacritics[= ]2/,
  sqlite_schema: /\bsqlite_schema\b/,
};

function nodesOf(path, text) {
  const nodes = [];
  const file = ts.createSourceFile(path, text, ts.ScriptTarget.Latest, true);
  (function visit(node) {
    nodes.push(node);
    ts.forEachChild(node, visit);
  })(file);
  return nodes;
}

/** What a file uses of all that Hermes lacks, or gets wrong on iOS. */
function lackingIn(nodes) {
  const declared = nodes
    .filter(
      node =>
        ts.isVariableDeclaration(node) ||
        ts.isParameter(node) ||
        ts.isBindingElement(node) ||
        ts.isImportSpecifier(node),
    )
    .map(node => node.name.getText());
  return nodes.flatMap(node => {
    if (ts.isPropertyAccessExpression(node)) {
      const member = `${node.expression.getText()}.${node.name.text}`;
      return [
        ...LACKING_MEMBERS.filter(name => name === member),
        ...LACKING_METHODS.filter(name => name === node.name.text),
      ];
    }
    const isRead =
      ts.isIdentifier(node) &&
      node.parent.name !== node &&
      !ts.isTypeReferenceNode(node.parent);
    return isRead && !declared.includes(node.text)
      ? LACKING_GLOBALS.filter(name => name === node.text)
      : [];
  });
}

function newerSqlIn(nodes) {
  const texts = nodes
    .filter(node => ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node))
    .map(node => node.text.replace(/\s+/g, ' '));
  return Object.keys(NEWER_SQL).filter(name =>
    texts.some(text => NEWER_SQL[name].test(text)),
  );
}

/** The project's own files that a phone loads. */
const phoneFiles = Object.keys(
  buildSync({
    entryPoints: ['index.js'],
    bundle: true,
    packages: 'external',
    loader: {'.js': 'jsx'},
    metafile: true,
    write: false,
  }).metafile.inputs,
)
  .filter(path => /\.[jt]sx?$/.test(path))
  .map(path => [path, nodesOf(path, readFileSync(path, 'utf8'))]);

const findings = search =>
  phoneFiles.flatMap(([path, nodes]) =>
    search(nodes).map(name => `${path}: ${name}`),
  );

test('the app uses nothing that Hermes lacks', () => {
  expect(phoneFiles.length).toBeGreaterThan(200);
  expect(findings(lackingIn)).toEqual([]);
});

test('the app’s SQL uses nothing newer than SQLite 3.9', () => {
  expect(findings(newerSqlIn)).toEqual([]);
});

test.each([
  ['rows.toSorted(byDate)', ['toSorted']],
  ['Object.groupBy(rows, dateOf)', ['Object.groupBy']],
  ['const copy = structuredClone(row)', ['structuredClone']],
  ['new TextDecoder().decode(bytes)', ['TextDecoder']],
  ['const {TextDecoder} = library; new TextDecoder()', []],
  ['new Intl.PluralRules(tag)', ['Intl.PluralRules']],
  ['const document = read(); use(document, {crypto: 1}, a.Buffer)', []],
])('in `%s` it finds %j', (code, expected) => {
  expect(lackingIn(nodesOf('sample.ts', code))).toEqual(expected);
});

test.each([
  ['INSERT INTO a VALUES (1) ON CONFLICT DO\n NOTHING', ['upsert']],
  ['SELECT sum(a) OVER (ORDER BY b) FROM c', ['a window or a filter']],
  ['SELECT a FROM b WHERE (date, seq) < (?, ?)', ['a row value']],
  ["SELECT json_extract(repeat, '$.unit') FROM task", ['a newer function']],
  ['INSERT OR IGNORE INTO a (b, c) VALUES (?, ?)', []],
])('in `%s` it finds %j', (sql, expected) => {
  expect(newerSqlIn(nodesOf('sample.ts', `run(\`${sql}\`)`))).toEqual(expected);
});
