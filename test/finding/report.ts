// How often files are grouped exactly, on seeds that no test uses: node scripts/run-ts.js test/finding/report.ts
import { hasReferenceData } from '../reference-data';
import { ALTERED_REAL_DAYS, SIMULATED_DAYS, SINGLE_OBJECTS } from './days';
import { faultOf } from './find';
import { LAYOUTS } from './layouts';
import { times } from './shapes';

const FIRST_SEED = 90000;
const FILES = 100;

const SETS = {
  'Simulated single objects': SINGLE_OBJECTS,
  'Simulated days': SIMULATED_DAYS,
  'Simulated awkward layouts': LAYOUTS,
  'Altered real files': hasReferenceData ? ALTERED_REAL_DAYS : [],
};

for (const [title, days] of Object.entries(SETS)) {
  console.log(`\n${title}`);
  let allRight = 0;
  for (const { name, shoot } of days) {
    const faults = times(FILES, (k) => faultOf(shoot(FIRST_SEED + k))).filter((fault) => fault !== null);
    allRight += FILES - faults.length;
    console.log(
      `  ${FILES - faults.length} of ${FILES}  ${name}${faults.length > 0 ? ` (${faults[0]})` : ''}`,
    );
  }
  console.log(`  ${allRight} of ${FILES * days.length} in all`);
}
