import { listCrewMembers } from '../projectCrew';

describe('listCrewMembers', () => {
  const profilesById = new Map([
    ['zoe', { id: 'zoe', name: 'Zoë', phone: null, active: true }],
    ['emile', { id: 'emile', name: 'Émile', phone: null, active: true }],
  ]);

  it('merges the roles of one user', () => {
    const crew = ['Rigger', 'Driver', 'Rigger', ''].map((role) => ({ userId: 'zoe', role }));
    expect(listCrewMembers(crew, profilesById, 'Unknown')).toMatchObject([
      { roles: ['Rigger', 'Driver'] },
    ]);
  });

  it('orders by name, with the fallback name for a missing profile', () => {
    const crew = ['zoe', 'missing', 'emile'].map((userId) => ({ userId, role: '' }));
    expect(listCrewMembers(crew, profilesById, 'Unknown').map(({ name }) => name)).toEqual([
      'Émile',
      'Unknown',
      'Zoë',
    ]);
  });
});
