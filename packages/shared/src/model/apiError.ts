import { z } from 'zod';

/** The only error code that means "No record for this registration". A 404 alone may be a wrong URL. */
export const VEHICLE_NOT_FOUND_CODE = 'VEHICLE_NOT_FOUND';

export const apiErrorBodySchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});

export type ApiErrorBody = z.infer<typeof apiErrorBodySchema>;
