import { readFileSync } from 'node:fs';

// Release 1.1.0 wrote these from simulated shots. They stand for users' data, so they are never written again.
const fixture = (name) => JSON.parse(readFileSync(`test/fixtures/${name}.json`, 'utf8'));

/** All that it left in storage, by key. */
export const STORE_V1 = fixture('store-v1');
/** For each project with a current result: the points to set out of each ring, and then of the cylinder. */
export const SET_OUT_V1 = fixture('set-out-v1');
export const IDS_V1 = STORE_V1['projects:index'];

export const projectV1 = (id) => STORE_V1[`project:${id}`].project;

export const fileV1 = (projects) => JSON.stringify({ kind: 'circlefit-projects', version: 1, projects });

/** The stored values of a device that held these projects. */
export function valuesV1(ids = IDS_V1) {
  const { entries, version } = STORE_V1['projects:summaries'];
  const stored = [
    ...ids.map((id) => [`project:${id}`, STORE_V1[`project:${id}`]]),
    ['projects:index', ids],
    ['projects:summaries', { version, entries: entries.filter(({ summary }) => ids.includes(summary.id)) }],
    ['settings', STORE_V1.settings],
  ];
  return new Map(stored.map(([key, value]) => [key, JSON.stringify(value)]));
}
