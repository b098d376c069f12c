import { actions } from './nl/actions';
import { availability } from './nl/availability';
import { calendar } from './nl/calendar';
import { common } from './nl/common';
import { damage } from './nl/damage';
import { hours } from './nl/hours';
import { leave } from './nl/leave';
import { more } from './nl/more';
import { notifications } from './nl/notifications';
import { planning } from './nl/planning';
import { projects } from './nl/projects';
import { receipts } from './nl/receipts';
import { requests } from './nl/requests';
import { review } from './nl/review';
import { schedule } from './nl/schedule';
import { settings } from './nl/settings';
import { signIn } from './nl/signIn';
import { sync } from './nl/sync';
import { tasks } from './nl/tasks';
import { vehicles } from './nl/vehicles';
import { warehouse } from './nl/warehouse';

export const dutchMessages = {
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
