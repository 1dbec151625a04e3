import { getScaledTextStyle } from '../../src/constants/typography';

it('caps the instruction size at 64', () => {
  expect(getScaledTextStyle('instruction', 2).fontSize).toBe(64);
});
