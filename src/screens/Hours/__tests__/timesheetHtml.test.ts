import { createFormatters } from '@/i18n/createFormatters';
import { createI18n } from '@/i18n/createI18n';

import { createProject, createTimeEntry, createUser } from '../../../../tests/support/builders';
import { renderTimesheetHtml } from '../timesheetHtml';

function renderTimesheet({ locale = 'en', text = 'Gala' } = {}) {
  const times = { start: Date.parse('2027-01-11T18:00'), end: Date.parse('2027-01-12T02:00') };
  const timesheet = {
    user: createUser({ name: text, email: text }),
    month: '2027-01',
    entries: [
      createTimeEntry({ ...times, projectId: 'gala', breakMinutes: 45, note: text }),
      createTimeEntry(times),
    ],
    projectsById: new Map([['gala', createProject({ name: text })]]),
    createdDate: '2027-02-01',
  };
  return renderTimesheetHtml(timesheet, createI18n(locale).t, createFormatters(locale));
}

describe('renderTimesheetHtml', () => {
  it('lists the times, break and worked duration of an entry', () => {
    expect(renderTimesheet()).toContain(
      '<td>Mon 11 Jan</td><td>18:00 – 02:00 +1</td><td>Gala\nGala</td><td>45m</td><td>7h 15m</td>',
    );
  });

  it('totals each project in decimal hours', () => {
    expect(renderTimesheet()).toContain('<td>Gala</td><td>7h 15m</td><td>7.25</td>');
  });

  it('prints whole hours with two decimals', () => {
    expect(renderTimesheet()).toContain('<td>No project</td><td>8h</td><td>8.00</td>');
  });

  it('formats the total in the locale', () => {
    expect(renderTimesheet({ locale: 'nl' })).toContain(
      '<td>Totaal</td><td>15u 15m</td><td>15,25</td>',
    );
  });

  it('escapes names and notes', () => {
    const html = renderTimesheet({ text: '<b>Rock & Roll' });
    expect(html).not.toContain('<b>');
    expect(html).toContain('&lt;b&gt;Rock &amp; Roll');
  });
});
