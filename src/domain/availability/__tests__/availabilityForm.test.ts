import { createAvailability } from '../../../../tests/support/builders';
import { availabilityFormSchema, listAvailabilityChanges } from '../availabilityForm';

describe('availabilityFormSchema', () => {
  const values = { kind: 'partial', from: '18:00', to: '02:00', reason: '' };

  it('accepts partial times that cross midnight', () => {
    expect(availabilityFormSchema.parse(values)).toEqual(values);
  });

  it('rejects equal partial times', () => {
    const { error } = availabilityFormSchema.safeParse({ ...values, to: '18:00' });
    expect(error?.issues).toMatchObject([{ path: ['to'] }]);
  });

  it('removes the times of a whole day', () => {
    expect(availabilityFormSchema.parse({ ...values, kind: 'available' })).toMatchObject({
      from: null,
      to: null,
    });
  });

  it('requires a kind', () => {
    const { error } = availabilityFormSchema.safeParse({ ...values, kind: null });
    expect(error?.issues).toMatchObject([{ path: ['kind'] }]);
  });
});

describe('listAvailabilityChanges', () => {
  const date = '2027-01-25';
  const details = { kind: 'unavailable', from: null, to: null, reason: '' } as const;
  const listChanges = (base) =>
    listAvailabilityChanges('sam', { from: date, to: date }, details, new Map([[date, base]]));

  it('creates one document for each date', () => {
    const changes = listAvailabilityChanges(
      'sam',
      { from: '2027-01-31', to: '2027-02-01' },
      details,
      new Map(),
    );
    expect(changes.map(({ document }) => document.id)).toEqual([
      'sam_2027-01-31',
      'sam_2027-02-01',
    ]);
  });

  it('omits an accepted day with the same details', () => {
    expect(listChanges(createAvailability({ date, status: 'accepted' }))).toEqual([]);
  });

  it.each([
    ['a changed day', { status: 'accepted', kind: 'available' }],
    ['a declined day', { status: 'declined' }],
  ] as const)('resets the decision of %s', (_, overrides) => {
    const base = createAvailability({ date, decisionComment: 'Noted', ...overrides });
    expect(listChanges(base)).toMatchObject([
      { base, document: { status: 'pending', decisionComment: null } },
    ]);
  });
});
