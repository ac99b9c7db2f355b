import { LIMITS } from '../limits';
import type { FolderNode } from '../schemas/templates';
import { moveItem, removeItem } from './lists';

/** The child indexes from the top level down to a node. The empty path is the top level itself. */
export type NodePath = number[];

export interface FolderTreeEntry {
  node: FolderNode;
  path: NodePath;
  siblingCount: number;
}

/** Lists the nodes in display order: each node before its children. */
export function flattenFolderTree(nodes: FolderNode[], parentPath: NodePath = []): FolderTreeEntry[] {
  return nodes.flatMap((node, index) => {
    const path = [...parentPath, index];
    return [{ node, path, siblingCount: nodes.length }, ...flattenFolderTree(node.children, path)];
  });
}

export function canAddFolderNode(parentPath: NodePath): boolean {
  return parentPath.length < LIMITS.maxTemplateDepth;
}

function updateSiblings(
  nodes: FolderNode[],
  [index = 0, ...childPath]: NodePath,
  update: (siblings: FolderNode[], index: number) => FolderNode[],
): FolderNode[] {
  if (childPath.length === 0) return update(nodes, index);
  return nodes.map((node, nodeIndex) =>
    nodeIndex === index ? { ...node, children: updateSiblings(node.children, childPath, update) } : node,
  );
}

export function addFolderNode(nodes: FolderNode[], parentPath: NodePath, name: string): FolderNode[] {
  return updateSiblings(nodes, [...parentPath, 0], (siblings) => [...siblings, { name, children: [] }]);
}

export function updateFolderNode(nodes: FolderNode[], path: NodePath, changes: Partial<FolderNode>): FolderNode[] {
  return updateSiblings(nodes, path, (siblings, index) =>
    siblings.map((node, nodeIndex) => (nodeIndex === index ? { ...node, ...changes } : node)),
  );
}

export function removeFolderNode(nodes: FolderNode[], path: NodePath): FolderNode[] {
  return updateSiblings(nodes, path, removeItem);
}

export function moveFolderNode(nodes: FolderNode[], path: NodePath, offset: number): FolderNode[] {
  return updateSiblings(nodes, path, (siblings, index) => moveItem(siblings, index, offset));
}
