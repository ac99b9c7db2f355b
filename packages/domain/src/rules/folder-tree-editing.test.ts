import { describe, expect, it } from 'vitest';
import type { FolderNode } from '../schemas/templates';
import {
  addFolderNode,
  canAddFolderNode,
  flattenFolderTree,
  moveFolderNode,
  removeFolderNode,
  updateFolderNode,
} from './folder-tree-editing';

const createNode = (name: string, ...children: FolderNode[]) => ({ name, children });
const tree = [createNode('Photos', createNode('Roof'), createNode('Facade')), createNode('Plans')];
const listLines = (nodes: FolderNode[]) =>
  flattenFolderTree(nodes).map(({ node, path }) => `${path.join('.')} ${node.name}`);

describe('folder tree editing', () => {
  it('appends a node to the top level', () => {
    expect(listLines(addFolderNode(tree, [], 'Forms')).at(-1)).toBe('2 Forms');
  });

  it('appends a node below a nested parent', () => {
    expect(listLines(addFolderNode(tree, [0, 1], 'North'))).toContain('0.1.0 North');
  });

  it('keeps the children of a renamed node', () => {
    const lines = listLines(updateFolderNode(tree, [0], { name: 'Images' }));

    expect(lines).toEqual(['0 Images', '0.0 Roof', '0.1 Facade', '1 Plans']);
  });

  it('removes a node with its children', () => {
    expect(listLines(removeFolderNode(tree, [0]))).toEqual(['0 Plans']);
  });

  it('moves a node among its siblings', () => {
    expect(listLines(moveFolderNode(tree, [0, 1], -1))).toEqual(['0 Photos', '0.0 Facade', '0.1 Roof', '1 Plans']);
  });

  it('ignores a move before the first sibling', () => {
    expect(moveFolderNode(tree, [0, 0], -1)).toEqual(tree);
  });

  it('allows six levels and no more', () => {
    expect([canAddFolderNode([0, 0, 0, 0, 0]), canAddFolderNode([0, 0, 0, 0, 0, 0])]).toEqual([true, false]);
  });
});
