import type {Method} from '../../model/settings';

const METHOD_COUNTRIES: [Method, string][] = [
  ['ISNA', 'US CA'],
  ['Egypt', 'EG SD SS LY SY LB JO PS IQ MY SG ID BN NG'],
  ['Makkah', 'SA AE QA BH KW OM YE'],
  ['Karachi', 'PK IN BD AF LK NP'],
];

/** Of the five methods, the one closest to what the country's mosques use. */
export function usualMethod(country: string): Method {
  const found = METHOD_COUNTRIES.find(([, codes]) =>
    codes.split(' ').includes(country),
  );
  return found?.[0] ?? 'MWL';
}

/** From here on, summer nights can be too short for the twilight angles. */
export const HIGH_LATITUDE = 48;
