import { groupBy } from 'es-toolkit/array';

import { HOUR_MS, toLocalDate } from '../dates';
import type { Callsheet } from '../schemas/callsheet';
import type { Project } from '../schemas/project';
import type { Shift } from '../schemas/shift';
import type { Profile } from '../schemas/user';

/** A shift that starts this soon after midnight, such as a load-out, can belong to the day before. */
const NIGHT_DURATION_MS = 5 * HOUR_MS;

export interface CallTime {
  userId: string;
  time: string;
  name: string;
  role: string;
}

export function findShiftCallsheet(
  callsheets: readonly Callsheet[],
  shift: Shift,
): Callsheet | null {
  function findOnDate(datetime: number): Callsheet | undefined {
    const date = toLocalDate(datetime);
    return callsheets.find(
      (callsheet) => callsheet.projectId === shift.projectId && callsheet.date === date,
    );
  }
  return findOnDate(shift.start) ?? findOnDate(shift.start - NIGHT_DURATION_MS) ?? null;
}

/** Returns the call times with each person's name and roles, ordered by time and then by name. */
export function listCallTimes(
  callsheet: Callsheet,
  crew: Project['crew'],
  profilesById: ReadonlyMap<string, Profile>,
  unknownName: string,
): CallTime[] {
  const crewByUserId = groupBy(crew, (member) => member.userId);
  return callsheet.callTimes
    .map(({ userId, time }) => ({
      userId,
      time,
      name: profilesById.get(userId)?.name ?? unknownName,
      role: (crewByUserId[userId] ?? [])
        .map((member) => member.role)
        .filter(Boolean)
        .join(', '),
    }))
    .sort(
      (first, second) =>
        first.time.localeCompare(second.time) || first.name.localeCompare(second.name),
    );
}

/** Returns the times of `userId` in order, or an empty string when there are none. */
export function formatCallTimesOfUser(
  callTimes: Readonly<Callsheet['callTimes']>,
  userId: string,
): string {
  return callTimes
    .filter((callTime) => callTime.userId === userId)
    .map(({ time }) => time)
    .sort()
    .join(', ');
}

interface CallsheetLabels {
  title: string;
  subtitle: string;
  callTimes: string;
  logistics: string;
  contacts: string;
}

/** Returns the callsheet as plain text for a chat message. Empty sections are omitted. */
export function formatCallsheetText(
  callsheet: Callsheet,
  callTimes: readonly CallTime[],
  labels: CallsheetLabels,
): string {
  const callTimeLines = callTimes.map(
    ({ time, name, role }) => `${time} ${name}${role && ` (${role})`}`,
  );
  const contactLines = callsheet.contacts.map(({ label, phone, email }) =>
    [label, phone, email].filter(Boolean).join(' · '),
  );
  const sections = [
    { heading: labels.callTimes, body: callTimeLines.join('\n') },
    { heading: labels.logistics, body: callsheet.logistics.trim() },
    { heading: labels.contacts, body: contactLines.join('\n') },
  ].filter(({ body }) => body !== '');

  return [{ heading: labels.title, body: labels.subtitle }, ...sections]
    .map(({ heading, body }) => `${heading}\n${body}`)
    .join('\n\n');
}
