import type {Child, Family} from '../../rules/records';

export type FamilyKey = keyof Family;

/** Something about the stored data that the parent has to be told. */
export type Trouble =
  /** The newest copy was damaged. The one before it is in use. */
  | {kind: 'restored'; key: FamilyKey}
  /** It could not be opened. It is left as it is, and trying again may help. */
  | {kind: 'unreadable'; key: FamilyKey}
  /** It is damaged, with no good copy. It is left as it is. */
  | {kind: 'damaged'; key: FamilyKey}
  /** A newer release wrote the data. All of it is left as it is. */
  | {kind: 'newer'};

export type FamilySnapshot = {
  /** False until the first `open` has finished. */
  ready: boolean;
  /** Only what is saved. A collection keeps its identity until it changes. */
  family: Family;
  troubles: readonly Trouble[];
};

/**
 * The family's records. Changes queue, reach the snapshot once they are saved,
 * and reject when they could not be.
 */
export type FamilyStore = {
  getSnapshot(): FamilySnapshot;
  subscribe(listener: () => void): () => void;
  /** Reads everything: at launch, and again for "Try again". Never rejects. */
  open(): Promise<void>;
  /** One write. `change` is given the newest value when its turn comes. */
  update<K extends FamilyKey>(
    key: K,
    change: (current: Family[K]) => Family[K],
  ): Promise<void>;
  /** Also selects the child and ends first run. Safe to repeat with one id. */
  addChild(child: Child): Promise<void>;
  deleteChild(childId: string): Promise<void>;
  deleteEverything(): Promise<void>;
  /** Sets a `damaged` collection aside, kept, so that saving works again. */
  startAfresh(key: FamilyKey): Promise<void>;
  /** The parent has read a `restored` notice. */
  acknowledge(trouble: Trouble): void;
};
