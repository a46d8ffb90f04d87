import { z } from 'zod';

const vehicleNoteSchema = z.object({
  askingPricePounds: z.number().positive().optional(),
  /** Unrounded, so that a figure typed in km converts back to itself. */
  advertisedMiles: z.number().positive().optional(),
  text: z.string().optional(),
});

export const searchEntrySchema = z.object({
  registration: z.string(),
  label: z.string(),
  lastSearchedAt: z.iso.datetime(),
  note: vehicleNoteSchema.optional(),
});

export type VehicleNote = z.infer<typeof vehicleNoteSchema>;
export type SearchEntry = z.infer<typeof searchEntrySchema>;
