import type { CallableFunction } from 'firebase-functions/https';

import { ACCOUNT_INPUT_SCHEMAS } from '../../src/domain/api/accounts';
import { CALLABLE_INPUT_SCHEMAS } from '../../src/domain/api/callables';
import { createAccount } from './accounts/createAccount';
import { deactivateAccount } from './accounts/deactivateAccount';
import { updateAccount } from './accounts/updateAccount';
import { ADMIN_ROLES, ALL_ROLES, createCallable, PLANNER_ROLES } from './core/callable';
import type { ServerContext } from './core/serverContext';
import { correctOdometer } from './equipment/correctOdometer';
import { resolveDamageReport } from './equipment/resolveDamageReport';
import { reviewTimeEntry } from './hours/reviewTimeEntry';
import { markReceiptProcessed } from './receipts/markReceiptProcessed';
import { decideRequest } from './requests/decideRequest';
import { cancelShift } from './shifts/cancelShift';
import { saveShift } from './shifts/saveShift';
import { setTaskDone } from './tasks/setTaskDone';

export function createCoreCallables(
  context: ServerContext,
): Record<string, CallableFunction<unknown, unknown>> {
  return {
    createAccount: createCallable(context, {
      roles: ADMIN_ROLES,
      inputSchema: ACCOUNT_INPUT_SCHEMAS.createAccount,
      handler: createAccount,
    }),
    updateAccount: createCallable(context, {
      roles: ADMIN_ROLES,
      inputSchema: ACCOUNT_INPUT_SCHEMAS.updateAccount,
      handler: updateAccount,
    }),
    deactivateAccount: createCallable(context, {
      roles: ADMIN_ROLES,
      inputSchema: ACCOUNT_INPUT_SCHEMAS.deactivateAccount,
      handler: deactivateAccount,
    }),
    saveShift: createCallable(context, {
      roles: PLANNER_ROLES,
      inputSchema: CALLABLE_INPUT_SCHEMAS.saveShift,
      handler: saveShift,
    }),
    cancelShift: createCallable(context, {
      roles: PLANNER_ROLES,
      inputSchema: CALLABLE_INPUT_SCHEMAS.cancelShift,
      handler: cancelShift,
    }),
    setTaskDone: createCallable(context, {
      roles: ALL_ROLES,
      inputSchema: CALLABLE_INPUT_SCHEMAS.setTaskDone,
      handler: setTaskDone,
    }),
    decideRequest: createCallable(context, {
      roles: PLANNER_ROLES,
      inputSchema: CALLABLE_INPUT_SCHEMAS.decideRequest,
      handler: decideRequest,
    }),
    reviewTimeEntry: createCallable(context, {
      roles: PLANNER_ROLES,
      inputSchema: CALLABLE_INPUT_SCHEMAS.reviewTimeEntry,
      handler: reviewTimeEntry,
    }),
    markReceiptProcessed: createCallable(context, {
      roles: PLANNER_ROLES,
      inputSchema: CALLABLE_INPUT_SCHEMAS.markReceiptProcessed,
      handler: markReceiptProcessed,
    }),
    resolveDamageReport: createCallable(context, {
      roles: PLANNER_ROLES,
      inputSchema: CALLABLE_INPUT_SCHEMAS.resolveDamageReport,
      handler: resolveDamageReport,
    }),
    correctOdometer: createCallable(context, {
      roles: PLANNER_ROLES,
      inputSchema: CALLABLE_INPUT_SCHEMAS.correctOdometer,
      handler: correctOdometer,
    }),
  };
}
