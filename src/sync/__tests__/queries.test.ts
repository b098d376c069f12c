import indexConfiguration from '../../../firestore.indexes.json';
import { createSessionQueries, crewQueries, plannerQueries } from '../queries';

// The emulator runs any query; production refuses one that lacks its composite index.

const SAMPLE_DATE = '2027-01-11';
/** For `hasOtherUnreadNotification` in the functions. */
const SERVER_INDEX = 'notifications: userId,readAt,createdAt';
const sampleArguments = [SAMPLE_DATE, SAMPLE_DATE, SAMPLE_DATE];

const queries = [
  ...Object.values(createSessionQueries('user', Date.parse(SAMPLE_DATE))),
  ...Object.values({ ...crewQueries, ...plannerQueries }).map((createQuery) =>
    createQuery === crewQueries.availabilityInMonth
      ? createQuery('user', '2027-01')
      : createQuery(...sampleArguments),
  ),
];

/** Equality fields come first, then inequality fields by name. Equality alone needs no index. */
function listRequiredIndexes({ collection, ranges, isDelta }) {
  return ranges.flatMap((range) => {
    const filters = isDelta ? [...range, ['updatedAt', '>=']] : range;
    const equalityFields = filters
      .filter(([, operator]) => operator === '==')
      .map(([field]) => field);
    const inequalityFields = filters
      .filter(([, operator]) => operator !== '==')
      .map(([field]) => field);
    const fields = [...new Set([...equalityFields, ...inequalityFields.sort()])];
    return inequalityFields.length > 0 && fields.length > 1 ? [`${collection}: ${fields}`] : [];
  });
}

it('declares exactly the composite indexes that the queries need', () => {
  const declaredIndexes = indexConfiguration.indexes.map(
    ({ collectionGroup, fields }) =>
      `${collectionGroup}: ${fields.map((field) => field.fieldPath)}`,
  );

  expect(new Set(declaredIndexes)).toEqual(
    new Set([...queries.flatMap(listRequiredIndexes), SERVER_INDEX]),
  );
});

it('gives each query a cache key of its own', () => {
  expect(new Set(queries.map(({ key }) => key)).size).toBe(queries.length);
});
