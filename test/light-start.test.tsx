import { screen } from 'expo-router/testing-library';
import { LEVEL_RING } from './jobs';
import { compute, launchEmpty } from './phone-app';

function mockUnwanted() {
  throw new Error('This module is slow to load, and few users need it.');
}
jest.mock('@tarikjabiri/dxf', () => mockUnwanted());
jest.mock('fflate/browser', () => mockUnwanted());
jest.mock('pako', () => mockUnwanted());
jest.mock('@shopify/react-native-skia', () => mockUnwanted());

it('reaches the first result without loading the libraries for DXF, workbooks or 3D', async () => {
  await launchEmpty();
  await compute(LEVEL_RING);
  expect(screen.getByTestId('answer')).toBeOnTheScreen();
});
