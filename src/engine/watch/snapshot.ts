import type { Countdown } from '../countdown';
import type { Timestamp } from '../records';
import type { Sections } from '../sections';
import { hasFeature, type Tier } from '../tiers';
import type { WatchAnswer } from './answers';
import { PROTOCOL_VERSION } from './messages';

/** WatchConnectivity refuses messages over 65,536 bytes. */
const MAX_SNAPSHOT_BYTES = 60_000;

export interface SnapshotItem extends Countdown {
  readonly id: string;
  readonly name: string;
  readonly emoji: string;
}

export interface Snapshot {
  readonly version: typeof PROTOCOL_VERSION;
  readonly generatedAt: Timestamp;
  readonly tier: Tier;
  readonly canShowWidgets: boolean;
  readonly canLogFromWatch: boolean;
  readonly items: readonly SnapshotItem[];
  readonly answers: readonly WatchAnswer[];
}

export interface SnapshotSource {
  readonly sections: Sections;
  readonly tier: Tier;
  readonly answers: readonly WatchAnswer[];
}

const textEncoder = new TextEncoder();

function getJsonByteLength(value: unknown): number {
  return textEncoder.encode(JSON.stringify(value)).length;
}

export function serializeSnapshot(
  { sections, tier, answers }: SnapshotSource,
  generatedAt: Timestamp,
): string {
  const items: SnapshotItem[] = [];
  const snapshot: Snapshot = {
    version: PROTOCOL_VERSION,
    generatedAt,
    tier,
    canShowWidgets: hasFeature(tier, 'widgets'),
    canLogFromWatch: hasFeature(tier, 'watchLogging'),
    items,
    answers,
  };
  let byteLength = getJsonByteLength(snapshot);
  for (const state of [...sections.cooling, ...sections.ready]) {
    const { id, name, emoji } = state.item;
    const { cooldownSeconds, cooldownEndsAt } = state;
    const item = { id, name, emoji, cooldownSeconds, cooldownEndsAt };
    byteLength += getJsonByteLength(item) + ','.length;
    if (byteLength > MAX_SNAPSHOT_BYTES) {
      break;
    }
    items.push(item);
  }
  return JSON.stringify(snapshot);
}
