import { createVehicle } from '../../../../tests/support/builders';
import { searchVehicles } from '../vehicleSearch';

const van = createVehicle({ name: 'Van', plate: 'VX-482-K' });
const bus = createVehicle({ name: 'crew bus', plate: 'K-365-RN' });

describe('searchVehicles', () => {
  it('orders by name, ignoring case', () => {
    expect(searchVehicles([van, bus], '')).toEqual([bus, van]);
  });

  it('matches a plate without its dashes', () => {
    expect(searchVehicles([van, bus], 'vx482k')).toEqual([van]);
  });
});
