import * as fc from 'fast-check';
import { Parser } from 'saxen';
import { read, summary } from '../../../test/read-summary';
import { SIMULATED_FILES } from '../../../test/simulated-files';
import { atOnce } from '../../math/steps';
import { readText } from '../reading/read-points';
import { escaped, parseXml } from './parse-xml';

const LAYOUTS = [
  (v) => `<P n="${v}">${v}</P>`,
  (v) => `\n <P n="${v}" c="${v}"><a.b>${v}</a.b><C/></P>`,
  (v) => `\n <P n="${v}" c="${v}"><axb>${v}</axb><C /></P>`,
  (v) => `<P c='${v}'><P>${v}</P></P >`,
  (v) => `<!-- <P n="1">${v}</P><P n="2">${v}</P><P n="3">${v}</P> -->`,
  (v) => `<P><![CDATA[</P><P n="1">${v}</P><P n="1">${v}</P>]]></P>`,
  (v) => `</G><G><P n="${v}">${v}</P>`,
  (v) => `<?note </P><P n="1">${v}</P> ?><P n="${v}"/>`,
];

function recorder() {
  const calls = [];
  return {
    calls,
    open: (name, attributes) => calls.push([name, attributes()]),
    text: (text) => calls.push(text),
    close: (name) => calls.push([name]),
  };
}

it('makes the calls that the parser alone would, whatever the layouts', () => {
  const values = fc.array(fc.constantFrom('1', '2.5 3', '', 'a>b', '&amp;', '\n'), { maxLength: 6 });
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.constantFrom(...LAYOUTS), values)), (runs) => {
      const xml = `<R><G>${runs.map(([write, run]) => run.map(write).join('')).join('')}</G>${' '.repeat(2000)}</R>`;
      const [ours, alone] = [recorder(), recorder()];
      expect(atOnce(parseXml)(xml, 'P', () => ours)).toBe(true);
      const parser = new Parser().on('openTag', alone.open).on('closeTag', alone.close);
      parser.on('text', alone.text).on('cdata', (text) => alone.text(escaped(text)));
      parser.write(xml).end();
      expect(ours.calls).toEqual(alone.calls);
    }),
    { seed: 5, numRuns: 500 },
  );
});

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
