import { createProject, createTask, createUser } from '../../../../tests/support/builders';
import { canToggleTask } from '../completion';
import { groupTasksByProject } from '../taskGroups';

describe('canToggleTask', () => {
  const project = createProject({ crew: [{ userId: 'member', role: 'Rigger' }] });

  it.each([
    ['the assignee', { id: 'assignee' }, 'assignee', true],
    ['a planner', { role: 'planner' }, 'assignee', true],
    ['a crew member when a colleague is assigned', { id: 'member' }, 'assignee', false],
    ['a crew member when nobody is assigned', { id: 'member' }, null, true],
    ['a user outside the crew when nobody is assigned', {}, null, false],
  ])('decides for %s', (_, userFields, assigneeId, expected) => {
    expect(canToggleTask(createTask({ assigneeId }), createUser(userFields), project)).toBe(
      expected,
    );
  });
});

describe('groupTasksByProject', () => {
  it('orders groups by project start, with an unknown project last', () => {
    const projectsById = new Map([
      ['april', createProject({ startDate: '2027-04-01' })],
      ['march', createProject({ startDate: '2027-03-01' })],
    ]);
    const tasks = ['absent', 'april', 'march', 'april'].map((projectId) =>
      createTask({ projectId }),
    );
    expect(groupTasksByProject(tasks, projectsById).map(({ projectId }) => projectId)).toEqual([
      'march',
      'april',
      'absent',
    ]);
  });

  it('orders tasks by title, with numbers by value', () => {
    const tasks = ['Truck 10', 'Truck 2', 'barriers'].map((title) => createTask({ title }));
    const [group] = groupTasksByProject(tasks, new Map());
    expect(group.tasks.map(({ title }) => title)).toEqual(['barriers', 'Truck 2', 'Truck 10']);
  });
});
