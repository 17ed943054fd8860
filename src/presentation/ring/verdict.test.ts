import { normalize } from '../../math/vector';
import { DEFAULT_SETTINGS } from '../../project/settings';
import { createFormat } from '../format';
import { offsetDirection } from './verdict';

it.each([
  [[0, 0, 1], 'straight up'],
  [[0, 0, -1], 'straight down'],
  [[0.01, 0, 1], 'up, 0.57° off plumb towards bearing 90.00°'],
  [[0, -1, 0], 'towards bearing 180.00°'],
  [[1, 1, -0.1], 'towards bearing 45.00°, 4.04° down'],
])('says which way a positive offset goes for the normal %j', ([x, y, z], words) => {
  const format = createFormat({ unit: 'm', axisOrder: 'xy' }, DEFAULT_SETTINGS);
  expect(offsetDirection({ normal: normalize({ x, y, z }) }, format)).toBe(
    `A positive offset goes ${words}.`,
  );
});
