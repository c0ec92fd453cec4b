import swiftLanguage from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { iosDirectory } from './paths';

registerDynamicLanguage({ swift: swiftLanguage });

export interface SwiftProperty {
  name: string;
  /** The type's name, without a trailing question mark. */
  type: string;
  isOptional: boolean;
}

function listErrorNodes(node: SgNode): SgNode[] {
  // The parser recovers from a missing token by inserting a zero-width leaf.
  const isError = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isError ? [node] : node.children().flatMap(listErrorNodes);
}

/** Returns the one-based line number of each syntax error in `source`. */
export function findSyntaxErrorLines(source: string): number[] {
  return listErrorNodes(parse('swift', source).root()).map(node => node.range().start.line + 1);
}

function findActivityMembers(typeName: string, memberKind: string): SgNode[] {
  const filePath = path.join(iosDirectory, 'Shared/GameActivityAttributes.swift');
  // The grammar uses class_declaration for structs and enums too.
  const body = parse('swift', readFileSync(filePath, 'utf8'))
    .root()
    .findAll({ rule: { kind: 'class_declaration' } })
    .find(declaration => declaration.field('name')?.text() === typeName)
    ?.field('body');
  if (!body) throw new Error(`${filePath} does not declare type ${typeName}`);
  return body.children().filter(member => member.kind() === memberKind);
}

/** Reads the properties, and therefore the JSON keys, of one of the Live Activity's structs. */
export function readActivityProperties(
  structName: 'GameActivityAttributes' | 'Team' | 'ContentState',
): SwiftProperty[] {
  return findActivityMembers(structName, 'property_declaration').map(declaration => {
    const [, name, type, questionMark] = /^let (\w+): (\w+)(\?)?$/.exec(declaration.text()) ?? [];
    if (!name || !type) throw new Error(`"${declaration.text()}" is not of the form "let name: Type"`);
    return { name, type, isOptional: questionMark !== undefined };
  });
}

/** Reads the cases, and therefore the JSON values, of one of the Live Activity's enums. */
export function readActivityEnumCases(enumName: 'Status' | 'Side'): string[] {
  return findActivityMembers(enumName, 'enum_entry')
    .flatMap(entry => entry.findAll({ rule: { kind: 'simple_identifier' } }))
    .map(identifier => identifier.text().replaceAll('`', ''));
}
