import { countOf } from '../format';

export const LEVELS = {
  title: 'Tank levels',
  entry: (count: number): string =>
    count > 0 ? countOf(count, 'level') : 'Settlement from elevations, without coordinates',
  tabs: {
    label: 'Section',
    options: [
      { value: false, label: 'Levels' },
      { value: true, label: 'Settlement' },
    ],
  },
  text: 'Stations and elevations',
  textHint: 'Station and elevation, clockwise:\n1  10.012\n2  10.008\n3  9.997',
  elevationUnit: 'Elevations in',
  unitOfHeading: 'As the heading says',
  tank: 'The tank',
  diameter: 'Diameter',
  accuracy: {
    label: 'Level accuracy',
    help: 'One standard deviation. An excess that it explains is too close to call.',
  },
  cleared: 'Levels cleared',
  replaced: 'Levels replaced',
};

export const SHELL_VALUES = {
  shellHeight: { label: 'Shell height', help: 'This and the next two give the allowable settlement' },
  yieldStrength: { label: 'Yield strength', help: 'Often 205 MPa, or 30000 psi' },
  modulus: { label: "Young's modulus", help: 'In the same unit. Steel has 200000 MPa, or 29000000 psi' },
};
