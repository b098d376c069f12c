import { startLoopbackServer } from '../../../../tests/support/loopbackServer';

export const MESSAGE = {
  title: 'New shift',
  body: 'Sat 16 Jan',
  data: { link: 'showday://shifts/1', userId: 'anna' },
  collapseId: 'updates',
};

/** Starts a mock push gateway that answers with status 200 and `body`, until `setResponse`. */
export async function startGateway(body?: object) {
  const response = { status: 200, body };
  const server = await startLoopbackServer(() => ({
    status: response.status,
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(response.body),
  }));
  return {
    ...server,
    setResponse: (status: number, body: object) => void Object.assign(response, { status, body }),
  };
}
