import type {Kysely} from 'kysely';
import type {Instant} from '../../src/model/basics';
import type {Kind} from '../../src/model/entities';

export interface Tables {
  /** One row, with the format of the rows in `record`. */
  format: {version: number};
  /** One row, with the key that signs removals. A copy of the database has it too. */
  secret: {key: string};
  account: {
    id: string;
    email: string;
    name: string;
    passwordHash: string;
    recoveryHash: string;
  };
  /** Its id is the hash of its token. `registeredAt` is since when it gets notices. */
  session: {
    id: string;
    userId: string;
    expiresAt: Instant;
    registeredAt: Instant | null;
  };
  attempt: {key: string; count: number; expiresAt: Instant};
  mosque: {
    id: string;
    name: string;
    city: string;
    lat: number;
    lng: number;
    timeZone: string;
    publishedAt: Instant | null;
    /** The folded name and city. */
    words: string;
  };
  mosqueAdmin: {mosqueId: string; userId: string};
  mosqueDay: {
    mosqueId: string;
    date: string;
    times: string;
    publishedAt: Instant;
  };
  /**
   * A shared project or, without `projectId`, one account's planner. `head` is
   * the `seq` of its newest record and `size` the length of all their JSON.
   */
  space: {
    id: string;
    projectId: string | null;
    ownerId: string;
    head: number;
    size: number;
    /** A random name for its present state. */
    commit: string;
  };
  /** A space's earlier states, by which the server knows its own history. */
  pastCommit: {spaceId: string; id: string; createdAt: Instant};
  access: {userId: string; spaceId: string};
  /** A synced row. `data` is JSON; `parent` is the key of what it links to. */
  record: {
    key: string;
    spaceId: string;
    seq: number;
    kind: Kind;
    parent: string | null;
    data: string;
  };
  /** Its id is the hash of its token. */
  invite: {
    id: string;
    spaceId: string;
    expiresAt: Instant;
    usedBy: string | null;
  };
  /** A notice. `announced` is 1 once any of the user's devices has shown it. */
  assignment: {
    id: string;
    userId: string;
    spaceId: string;
    taskKey: string;
    data: string;
    createdAt: Instant;
    announced: number;
  };
  receipt: {sessionId: string; assignmentId: string};
}

export type Db = Kysely<Tables>;
