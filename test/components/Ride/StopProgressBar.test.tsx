import { render, screen } from '@testing-library/react-native';
import { Circle, Rect } from 'react-native-svg';

import { StopProgressBar } from '../../../src/components/Ride/StopProgressBar';

jest.mock('../../../src/components/Common/Icon', () => ({ Icon: () => null }));

it('draws a dot for each stop between the two ends', () => {
  render(<StopProgressBar stopsLeft={4} stopCount={6} />);
  expect(screen.UNSAFE_queryAllByType(Circle)).toHaveLength(5);
});

it('draws no dots for 60 stops', () => {
  render(<StopProgressBar stopsLeft={15} stopCount={60} />);
  expect(screen.UNSAFE_queryAllByType(Circle)).toHaveLength(0);
});

it('fills the passed share of the track', () => {
  render(<StopProgressBar stopsLeft={15} stopCount={60} />);
  expect(screen.UNSAFE_getAllByType(Rect).map(({ props }) => props.width)).toEqual(['100%', '75%']);
});
