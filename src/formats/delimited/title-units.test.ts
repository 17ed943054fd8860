import { readText } from '../reading/read-points';

const PLACES = ['# %\nA 1 2 3', '%\nA 1 2 3', '%\nID,X,Y,Z\nA,1,2,3', '"%",,,\nID,X,Y,Z\nA,1,2,3'];
const readings = (title) => PLACES.map((place) => readText(place.replace('%', title)));

it.each([
  ['Units in mm', 'mm'],
  ['Units: in mm', 'mm'],
  ['Units: mm 12 March', 'mm'],
  ['Units: mm - local grid', 'mm'],
  ['All units are in US survey feet', 'usft'],
  ['Coordinates in metres', 'm'],
  ['Coordinates are in millimetres unless noted otherwise', 'mm'],
  ['VALUES IN MM', 'mm'],
  ['Coords in feet', 'ft'],
  ['Units: in', 'ft'],
  ['Units: in inches', 'ft'],
  ['Units: in Datum: local', 'ft'],
  ['Angle units: gon, distance units: mm', 'mm'],
  ['Pressure units: mm Hg; length units: m', 'm'],
  ['Tank 4, shell (US survey feet) as built', 'usft'],
  ['All dimensions in mm', 'mm'],
  ['Flange survey [mm]', 'mm'],
  ['Shell thickness (mm): 12', null],
  ['Height (feet): 40', null],
  ['Tank (M)', null],
  ['Unit in service', null],
  ['Unit: in service', null],
  ['Unit: in-service', null],
  ['Unit: In situ tank', null],
  ['Units: in accordance with the contract', null],
  ['Unit: FT-101', null],
  ['Unit: CM2', null],
  ['Tolerance units: mm', null],
  ['Deviations in mm', null],
  ['Deviations (in mm)', null],
  ['Coordinates in instrument frame', null],
])('takes the unit of %j as %s', (title, unit) =>
  expect(readings(title).map((reading) => reading.unit)).toEqual(PLACES.map(() => unit)),
);

it.each([
  ['Horizontal units: m, vertical units: mm', 'm', 0.003],
  ['Vertical units: mm, horizontal units: m', 'm', 0.003],
  ['Horizontal and vertical units: mm', 'mm', 3],
])('gives heights their own unit under %j', (title, unit, z) => {
  for (const reading of readings(title)) expect(reading).toMatchObject({ unit, points: [{ x: 1, y: 2, z }] });
});

it.each([
  ['m m mm', { x: 12, z: 0.036 }],
  ['in in in', { x: 1, z: 3 }],
])('reads the units row %j between spaces', (row, { x, z }) =>
  expect(readText(`X Y Z\n${row}\n12 24 36`).points).toMatchObject([
    { x: expect.closeTo(x, 9), z: expect.closeTo(z, 9) },
  ]),
);

it("keeps a title's unit for the plan where the header names only that of the heights", () =>
  expect(readText('Units: m\nID,X,Y,Z (mm)\nA,1,2,3').points).toMatchObject([{ x: 1, y: 2, z: 0.003 }]));
