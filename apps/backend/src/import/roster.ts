import { joinRow, type Entry } from './entry';
import { WineryRegister, type Identity } from './identity';
import type { KnownWinery } from './known';
import { GARBLINGS } from './update/misread';

/** A file's wineries, each once, and which of them the guide knows. */
export class Roster {
  readonly entries: Entry[] = [];
  private readonly byId = new Map<string, Entry>();
  private readonly inFile = new WineryRegister<Entry>();
  private readonly inGuide = new WineryRegister<KnownWinery>();
  private readonly knownById: Map<string, KnownWinery>;

  constructor(known: KnownWinery[]) {
    this.knownById = new Map(known.map((winery) => [winery.id, winery]));
    for (const winery of known) for (const identity of winery.identities) this.inGuide.add(identity, winery);
  }

  lookedUp(name: string, place: string): Identity | undefined {
    return this.inGuide.lookedUp(name, place) ?? this.inFile.lookedUp(name, place);
  }

  /** The winery that an exported row names, as the file or else the guide has it. */
  withId(id: string): Identity | undefined {
    return this.byId.get(id)?.identity ?? this.knownById.get(id)?.identities[0];
  }

  /** Takes a placed row as a new entry or as part of an earlier one, or else says why it is skipped. */
  add(entry: Entry): string | undefined {
    const id = entry.row.reference?.wineryId;
    const [known, double] = this.matches(entry);
    // An export's wineries are distinct, however alike.
    const first = id
      ? this.byId.get(id)
      : known
        ? this.byId.get(known.id)
        : this.inFile.findAll(entry.identity)[0];
    if (first) return joinRow(first, entry.row);

    Object.assign(entry, { known, doubled: double && !double.deleted });
    for (const key of [id, known?.id]) if (key) this.byId.set(key, entry);
    this.inFile.add(entry.identity, entry);
    this.entries.push(entry);
    return undefined;
  }

  /** Those that are still in the guide come first: a double may have been deleted, or a winery made anew. */
  private matches({ row: { reference }, identity }: Entry): KnownWinery[] {
    const named = reference && this.knownById.get(reference.wineryId);
    if (named) return [named];
    const garbled = GARBLINGS.map((garble) => {
      const [name, address, town] = [garble(identity.name), garble(identity.address), garble(identity.town)];
      const same = name === identity.name && address === identity.address && town === identity.town;
      return same ? identity : { ...identity, name, address, town };
    });
    const found = [...new Set([identity, ...garbled])].flatMap((sought) => this.inGuide.findAll(sought));
    return [...new Set(found)]
      .filter(({ id }) => !reference || !this.byId.has(id))
      .sort((a, b) => Number(a.deleted) - Number(b.deleted));
  }
}
