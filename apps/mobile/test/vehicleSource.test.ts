import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { buildDevBackend } from '../../../dev/scripts/backend';
import { createCannedVehicleSource } from '../../../dev/stand-ins/cannedVehicleSource';
import { createHttpVehicleSource } from '../lib/api/httpVehicleSource';

let backend;
let backendOrigin;

beforeAll(async () => {
  backend = await buildDevBackend({}, {});
  backend.log.level = 'silent';
  backend.get('/captive-portal/vehicle/:reg', (_request, reply) =>
    reply.type('text/html').send('<p>Sign in</p>'),
  );
  backendOrigin = await backend.listen({ host: '127.0.0.1', port: 0 });
});
afterAll(() => backend.close());

describe.each([
  ['HTTP', () => createHttpVehicleSource(backendOrigin)],
  ['canned', createCannedVehicleSource],
])('the %s source', (_name, createSource) => {
  it('returns a report', async () => {
    expect((await createSource().fetchReport('AB12CDE')).tests).toHaveLength(6);
  });

  it.each([
    ['ER04NFD', 'not-found'],
    ['ER29THR', 'rate-limited'],
    ['ER53OUT', 'outage'],
  ])('rejects %s as %s', async (registration, kind) => {
    await expect(createSource().fetchReport(registration)).rejects.toMatchObject({ kind });
  });
});

it.each(['/wrong-path', '/captive-portal'])(
  'reads a reply from %s as an outage, not a missing record',
  async (path) => {
    await expect(createHttpVehicleSource(backendOrigin + path).fetchReport('AB12CDE')).rejects.toMatchObject({
      kind: 'outage',
    });
  },
);
