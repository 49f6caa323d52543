import { addMilliseconds } from '@homefolk/contract/rules/time';
import type { Context } from '../../server/src/context';

/** The ids of seeded members, channels and posts, under names such as `amara`, for later steps. */
export class SeedIds {
  private readonly idsByName = new Map<string, string>();

  set(name: string, id: string): void {
    this.idsByName.set(name, id);
  }

  get(name: string): string {
    const id = this.idsByName.get(name);
    if (id === undefined) {
      throw new Error(`No earlier seed step stored the name "${name}"`);
    }
    return id;
  }
}

export type SeedStep = (context: Context, ids: SeedIds) => Promise<void>;

/** Returns a context whose clock is `ageMs` behind, so that services write past timestamps. */
export function createPastContext(context: Context, ageMs: number): Context {
  return {
    ...context,
    clock: { now: () => addMilliseconds(context.clock.now(), -ageMs) },
  };
}
