import {z} from 'zod';
import {
  idSchema,
  latitudeSchema,
  longitudeSchema,
  perPrayer,
  timeZoneSchema,
} from './basics';

export const MAX_RULE_LENGTH = 500;
/** As typed, such as "adhan + 10". Empty for none. */
const ruleSchema = z.string().max(MAX_RULE_LENGTH);

const ownRulesSchema = z.object({
  ...perPrayer(() => ruleSchema),
  jumuah: ruleSchema,
});
export type OwnRules = z.infer<typeof ownRulesSchema>;
export const NO_RULES: OwnRules = {...perPrayer(() => ''), jumuah: ''};

/** A mosque's times as the user sets them. They never leave the device. */
export const ownTimesSchema = z.object({
  /** The `mosqueId` under which the days of the user's sheet are stored. */
  id: idSchema,
  /** Where they hold. They rest while the user is elsewhere. */
  place: z.object({
    lat: latitudeSchema,
    lng: longitudeSchema,
    cityLabel: z.string().max(120),
    timeZone: timeZoneSchema,
  }),
  /** Each prayer's iqama, and Jumu'ah's sittings. */
  rules: ownRulesSchema,
});
export type OwnTimes = z.infer<typeof ownTimesSchema>;
