import { checkDialect } from '../../tools/stick/checkDialect';

test.each([
  ['const { first } = pair;', 'ObjectPattern'],
  ['const [first] = pair;', 'ArrayPattern'],
  ['const copy = [...list];', 'SpreadElement'],
  ['function add(amount = 1) {}', 'AssignmentPattern'],
  ['function add(...amounts) {}', 'RestElement'],
  ['const table = { [name]: 1 };', 'computed property name'],
  ['function* listItems() {}', 'generator'],
  ['outer: while (true) {}', 'LabeledStatement'],
  ['Array.from(list);', 'method from'],
  ['new Map();', 'constructor'],
  ['start(); function start() {}', 'use of start before its declaration'],
  ['item?.name;', 'Unexpected token'],
  ['async function load() {}', 'Unexpected token'],
])('%s is refused', (source, expectedMessage) => {
  expect(() => checkDialect(source)).toThrow(expectedMessage);
});

test('a function may call one that is declared after it', () => {
  expect(() =>
    checkDialect('function first() { second(); } function second() {}'),
  ).not.toThrow();
});
