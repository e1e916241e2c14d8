import type { MapNode } from './node-table';

/** Cuts a way at each junction. A barrier leaves a gap, so that no drive passes it. */
export function betweenJunctions(nodes: readonly MapNode[]): MapNode[][] {
  const pieces: MapNode[][] = [[]];
  nodes.forEach((node, index) => {
    const shortOf = (other: MapNode | undefined): MapNode[] =>
      other ? [{ ...node, lat: (node.lat * 2 + other.lat) / 3, lng: (node.lng * 2 + other.lng) / 3 }] : [];
    pieces.at(-1)!.push(...(node.barrier ? shortOf(nodes[index - 1]) : [node]));
    if (node.barrier) pieces.push(shortOf(nodes[index + 1]));
    else if (node.junction) pieces.push([node]);
  });
  return pieces.filter((piece) => piece.length > 1);
}
