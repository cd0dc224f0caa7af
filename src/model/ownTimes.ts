import {z} from 'zod';
import {clockSchema} from './basics';
import {MAX_SITTINGS} from './mosque';

/** The rules by which the user sets their mosque's times themselves. */
export const ownTimesSchema = z.object({
  jumuah: z.array(clockSchema).max(MAX_SITTINGS),
});
