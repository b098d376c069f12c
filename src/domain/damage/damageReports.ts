import { orderBy } from 'es-toolkit/array';

import { damageReportSchema, type DamageReport } from '../schemas/equipment';

export type Severity = DamageReport['severity'];

/** The item or the vehicle that a report is about. Exactly one id is set. */
export type DamageSubject = Pick<DamageReport, 'itemId' | 'vehicleId'>;

/** From low to high. */
export const SEVERITIES = damageReportSchema.shape.severity.options;

/** Orders by severity, highest first, and then newest first. */
export function sortOpenReports(reports: readonly DamageReport[]): DamageReport[] {
  return orderBy(
    reports,
    [({ severity }) => SEVERITIES.indexOf(severity), 'createdAt'],
    ['desc', 'desc'],
  );
}

/** Orders by the time of resolution, newest first. */
export function sortResolvedReports(reports: readonly DamageReport[]): DamageReport[] {
  return orderBy(reports, ['resolvedAt'], ['desc']);
}

export function listSubjectReports(
  reports: readonly DamageReport[],
  { itemId, vehicleId }: DamageSubject,
): DamageReport[] {
  return sortOpenReports(
    reports.filter((report) => report.itemId === itemId && report.vehicleId === vehicleId),
  );
}
