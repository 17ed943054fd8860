import * as v from 'valibot';
import { isLogo } from '../project/logo';
import { DEFAULT_SETTINGS, MAX_DECIMALS, type Settings } from '../project/settings';
import type { KeyValueStore } from './key-value';
import { FORMAT_VERSION, parseVersioned, type Parsed } from './versioned';

const KEY = 'settings';

export const StoredSettings: v.GenericSchema<unknown, Settings> = v.object({
  decimals: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_DECIMALS)),
  thresholdFactor: v.pipe(v.number(), v.finite(), v.gtValue(0)),
  exportSeparator: v.picklist(['comma', 'space']),
  exportIds: v.boolean(),
  residualUnit: v.picklist(['auto', 'mm', 'in']),
  angleUnit: v.picklist(['deg', 'gon']),
  paper: v.picklist(['a4', 'letter']),
  company: v.optional(v.string(), ''),
  logo: v.fallback(v.nullable(v.pipe(v.string(), v.check(isLogo))), null),
  theme: v.picklist(['system', 'light', 'dark']),
  lastColumns: v.nullable(v.string()),
});

export async function loadSettings(store: KeyValueStore): Promise<Parsed<Settings>> {
  const text = await store.getItem(KEY).catch(() => '');
  return text === null ? { ok: true, value: DEFAULT_SETTINGS } : parseVersioned(text, StoredSettings);
}

/** Changes only what is given, as another tab may have set the rest. Settings that cannot be read are set aside. */
export async function saveSettings(store: KeyValueStore, change: Partial<Settings>): Promise<void> {
  const text = await store.getItem(KEY);
  const before = parseVersioned(text ?? '', StoredSettings);
  if (text !== null && !before.ok) await store.setItem(`${KEY}:unreadable`, text);
  const settings = { ...(before.ok ? before.value : DEFAULT_SETTINGS), ...change };
  await store.setItem(KEY, JSON.stringify({ version: FORMAT_VERSION, ...settings }));
}
