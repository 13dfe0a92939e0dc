import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import babel from '@babel/core';

const ROOT = fileURLToPath(new URL('../../../', import.meta.url));

/** Stands for a template's `${…}`. */
export const ANYTHING = '*';

function nodesOf(path) {
  const nodes = [];
  const options = {
    configFile: false,
    babelrc: false,
    parserOpts: { plugins: ['jsx'] },
  };
  babel.types.traverseFast(
    babel.parseSync(readFileSync(join(ROOT, path), 'utf8'), options),
    node => {
      nodes.push(node);
    },
  );
  return nodes;
}

/** Each JavaScript file under a folder, as `{path, nodes}` with every node of its syntax tree. */
export const sourcesIn = folder =>
  readdirSync(join(ROOT, folder), { recursive: true })
    .filter(file => file.endsWith('.js'))
    .map(file => join(folder, file))
    .map(path => ({ path, nodes: nodesOf(path) }));

/** The texts that an expression may come to, as far as its own spelling tells. */
export function textsOf(node) {
  switch (node?.type) {
    case 'StringLiteral':
      return [node.value];
    case 'TemplateLiteral':
      return [node.quasis.map(({ value }) => value.cooked).join(ANYTHING)];
    case 'ConditionalExpression':
      return [node.consequent, node.alternate].flatMap(textsOf);
    case 'ArrayExpression':
      return node.elements.flatMap(textsOf);
    default:
      return [];
  }
}

/** The texts given as one argument to every call of a function, method or class. */
export const textsPassedTo = (nodes, name, position = 0) =>
  nodes
    .filter(
      ({ callee }) => callee && (callee.name ?? callee.property?.name) === name,
    )
    .flatMap(call => textsOf(call.arguments[position]));
