import { createProject } from '../../../../tests/support/builders';
import { groupProjectsByStatus } from '../projectGroups';

describe('groupProjectsByStatus', () => {
  it.each([
    ['planned', ['2027-01-04', '2027-02-01']],
    ['done', ['2027-02-01', '2027-01-04']],
  ] as const)('orders %s projects as %j', (status, expected) => {
    const projects = [...expected]
      .reverse()
      .map((date) => createProject({ status, startDate: date, endDate: date }));
    const group = groupProjectsByStatus(projects).find((candidate) => candidate.status === status);
    expect(group?.projects.map(({ startDate }) => startDate)).toEqual(expected);
  });
});
