import { atcLineage, UNCLASSIFIED, VETERINARY_ROOT } from '@/utils/atcCode';
import { isVisible, type Catalogue } from './catalogue';
import { isOneOf, where, type Condition } from './database';
import type { Listing } from './listing';

export interface AtcNode {
  code: string;
  label: string | null;
  /** Its own packs plus all its descendants'. */
  packCount: number;
}

export interface AtcLevel {
  node: AtcNode;
  ancestors: AtcNode[];
  children: AtcNode[];
  /** The packs classified at this very node, which need not be a leaf. */
  ownPacks: Listing;
  ownCount: number;
}

function readNodes({ database }: Catalogue, { sql, params }: Condition): Promise<AtcNode[]> {
  return database.all<AtcNode>(
    `SELECT code, label, packCount FROM atcNodes WHERE ${sql} ORDER BY code IN (?, ?), code`,
    [...params, VETERINARY_ROOT, UNCLASSIFIED],
  );
}

export function readAtcRoots(catalogue: Catalogue): Promise<AtcNode[]> {
  return readNodes(catalogue, where('parent IS NULL'));
}

export function totalPacks(nodes: AtcNode[]): number {
  return nodes.reduce((total, { packCount }) => total + packCount, 0);
}

export async function readAtcLevel(catalogue: Catalogue, code: string): Promise<AtcLevel | null> {
  const lineage = await readNodes(catalogue, isOneOf('code', atcLineage(code)));
  const node = lineage.find((candidate) => candidate.code === code);
  if (!node) return null;

  const children = await readNodes(catalogue, where('parent = ?', code));
  // The tree classifies medicines only, so its counts hold whatever the user has bought.
  const isMedicine = isVisible({ ...catalogue, showsParapharmacy: false });
  return {
    node,
    ancestors: lineage
      .filter((other) => other !== node)
      .sort((a, b) => a.code.length - b.code.length),
    children,
    ownPacks: {
      conditions: [where('m.atcCode IS ?', code === UNCLASSIFIED ? null : code), isMedicine],
    },
    ownCount: node.packCount - totalPacks(children),
  };
}
