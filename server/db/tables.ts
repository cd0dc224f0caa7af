import type {Kysely} from 'kysely';
import type {Instant} from '../../src/model/basics';
import type {Kind} from '../../src/model/entities';

export interface Tables {
  account: {
    id: string;
    email: string;
    name: string;
    passwordHash: string;
    recoveryHash: string;
  };
  /** Its id is the hash of its token. `registered` is 1 if it gets notices. */
  session: {id: string; userId: string; expiresAt: Instant; registered: number};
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
  };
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
  /** One row for each device that has yet to confirm it. */
  notice: {
    sessionId: string;
    id: string;
    spaceId: string;
    data: string;
    createdAt: Instant;
  };
}

export type Db = Kysely<Tables>;
