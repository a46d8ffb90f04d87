import { registrationSchema } from '@platetale/shared';
import type { FastifyInstance } from 'fastify';

import { HttpError } from '../lib/errors';
import type { VehicleService } from '../services/vehicleService';

export function registerVehicleRoute(app: FastifyInstance, vehicleService: VehicleService): void {
  app.get<{ Params: { reg: string } }>('/vehicle/:reg', async (request, reply) => {
    const { data: registration } = registrationSchema.safeParse(request.params.reg);
    if (!registration) throw new HttpError('INVALID_REGISTRATION');

    const body = await vehicleService.getReportJson(registration);
    return reply.type('application/json; charset=utf-8').header('cache-control', 'no-store').send(body);
  });
}
