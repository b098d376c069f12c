import { actions } from './en/actions';
import { availability } from './en/availability';
import { calendar } from './en/calendar';
import { common } from './en/common';
import { damage } from './en/damage';
import { hours } from './en/hours';
import { leave } from './en/leave';
import { more } from './en/more';
import { notifications } from './en/notifications';
import { planning } from './en/planning';
import { projects } from './en/projects';
import { receipts } from './en/receipts';
import { requests } from './en/requests';
import { review } from './en/review';
import { schedule } from './en/schedule';
import { settings } from './en/settings';
import { signIn } from './en/signIn';
import { sync } from './en/sync';
import { tasks } from './en/tasks';
import { vehicles } from './en/vehicles';
import { warehouse } from './en/warehouse';

export const englishMessages = {
  actions,
  availability,
  calendar,
  common,
  damage,
  hours,
  leave,
  more,
  notifications,
  planning,
  projects,
  receipts,
  requests,
  review,
  schedule,
  settings,
  signIn,
  sync,
  tasks,
  vehicles,
  warehouse,
};
