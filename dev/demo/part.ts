import type { World } from '../world.ts';
import type { DemoLine } from './fleet.ts';

export interface Demo {
  /** The day on which the demo first started. */
  firstDay: string;
  fleet: DemoLine[];
}

/** Feed records by kind. */
export type Records = Record<string, object[]>;

/** One subject of the demo data. It gives the same records whenever it is asked. */
export interface DemoPart {
  /** What billing holds when the demo first starts. */
  atStart?(demo: Demo): Records;
  /** What billing reports about one day, from six months before the start onwards. */
  onDay?(demo: Demo, day: string): Records;
  /** What does not come from billing, such as planning files. It runs once, after the first sync. */
  setUp?(world: World, demo: Demo): Promise<void>;
}
