import { createLimitedStore } from '../limited-store';
import { createClock, createTab } from './tab';

async function relaunch(createApp, values) {
  const tab = createTab(createApp, createLimitedStore(undefined, new Map(values)), createClock());
  await tab.finish(tab.app.startApp());
  const { summaries } = tab.store;
  const projects = await Promise.all(summaries.map(({ id }) => tab.app.readProject(id)));
  return { summaries, projects, notices: tab.store.notices, settings: tab.store.settings };
}

/** Gives a function that tells what a launch finds in stored values. Many plays pass through the same ones. */
export function createRelauncher(createApp) {
  const numbers = new Map();
  const numberOf = (value) => numbers.get(value) ?? numbers.set(value, numbers.size).get(value);
  const found = new Map();
  return (values) => {
    const key = [...values].map(([name, value]) => `${name} ${numberOf(value)}`).join();
    if (!found.has(key)) found.set(key, relaunch(createApp, values));
    return found.get(key);
  };
}
