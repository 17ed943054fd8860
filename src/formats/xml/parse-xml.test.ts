import { read, summary } from '../../../test/read-summary';
import { SIMULATED_FILES } from '../../../test/simulated-files';
import { readText } from '../reading/read-points';

it('refuses one damaged element among many that are alike', () => {
  const points = Array.from({ length: 3000 }, (_, i) => ({ label: `P${i}`, x: i, y: 1000, z: 5 }));
  const xml = SIMULATED_FILES.JobXML(points);
  expect(read(xml).points.map(({ label, x, y, z }) => ({ label, x, y, z }))).toEqual(points);
  expect(readText(xml.replace('P2000</Name>', 'P2000</Nam>')).failure).toBe('brokenXml');
});

it.each([
  ['<Surfaces>\r\n<P>1 2 3</P>\r\n</Surfaces><CgPoint>20 10 5</CgPoint>', 3],
  ['<!-- <Surfaces> -->\n<CgPoint>20 10 5</CgPoint><Surfaces></Surfaces>', 2],
])('passes over surfaces, and nothing else, in %j', (content, line) => {
  const reading = read(`<LandXML>${content}</LandXML>`);
  expect([summary(reading), reading.points[0].sourceLine]).toEqual(['1 10 20 5', line]);
});

it.each(['LandXML', 'DXF'])('refuses %s in latitude and longitude', (format) => {
  const points = [0, 1, 2, 3].map((k) => ({
    label: `${k}`,
    x: 19.04 + (k % 2) / 1e3,
    y: 47.498 + (k >> 1) / 1e3,
    z: 112,
  }));
  expect(readText(SIMULATED_FILES[format](points)).failure).toBe('geographic');
});

it('reads the targets of observations, but for those that are listed as points too', () => {
  const targets = [
    'name="A">20.001 10 5',
    '>20 10 5',
    'pntRef="A">20.002 10 5',
    'name="B">21 11 6',
    'name="C">',
  ];
  const shots = targets.map((each) => `<RawObservation><TargetPoint ${each}</TargetPoint></RawObservation>`);
  const reading = read(`<LandXML><CgPoint name="A">20 10 5</CgPoint>${shots.join('')}</LandXML>`);
  expect(summary(reading)).toBe('A 10 20 5 / B 11 21 6');
});
