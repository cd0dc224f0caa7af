import type {Fields} from './kind';

/**
 * The right zone of each city to which version 1's list gave a neighbour's
 * clock, by the coordinates that it stored for the city.
 */
export const MENDED_ZONES: Record<string, string> = {
  '3.02,30.911': 'Africa/Kampala', // Arua
  '13.453,22.447': 'Africa/Khartoum', // Geneina
  '9.551,1.186': 'Africa/Lome', // Kara
  '-4.331,20.586': 'Africa/Lubumbashi', // Ilebo
  '-17.933,19.767': 'Africa/Windhoek', // Rundu
  '7.834,-72.474': 'America/Bogota', // Villa del Rosario
  '10.326,-72.313': 'America/Caracas', // La Villa del Rosario
  '30.416,-107.912': 'America/Chihuahua', // Nuevo Casas Grandes
  '21.461,-71.142': 'America/Grand_Turk', // Cockburn Town
  '46.779,-56.177': 'America/Miquelon', // Saint-Pierre
  '32.725,-114.624': 'America/Phoenix', // Yuma
  '18.653,-72.094': 'America/Port-au-Prince', // Thomazeau
  '23.108,91.97': 'Asia/Dhaka', // Khagrachhari
  '-8.559,125.574': 'Asia/Dili', // Dili
  '21.525,107.966': 'Asia/Ho_Chi_Minh', // Móng Cái
  '-2.534,140.718': 'Asia/Jayapura', // Jayapura
  '-2.596,140.632': 'Asia/Jayapura', // Abepura
  '30.918,66.453': 'Asia/Karachi', // Chaman
  '28.05,81.617': 'Asia/Kathmandu', // Nepalgunj
  '26.848,89.376': 'Asia/Kolkata', // Jaigaon
  '26.354,86.072': 'Asia/Kolkata', // Madhubani
  '26.594,85.491': 'Asia/Kolkata', // Sītāmarhi
  '3.35,101.25': 'Asia/Kuala_Lumpur', // Kuala Selangor
  '-2.418,115.249': 'Asia/Makassar', // Amuntai
  '41.155,126.289': 'Asia/Pyongyang', // Manp’o
  '40.199,124.532': 'Asia/Pyongyang', // Ŭiju
  '40.129,124.395': 'Asia/Shanghai', // Dandong
  '9.982,98.55': 'Asia/Yangon', // Kawthoung
  '20.448,99.881': 'Asia/Yangon', // Tachilek
  '39.319,26.693': 'Europe/Istanbul', // Ayvalık
  '-14.278,-170.702': 'Pacific/Pago_Pago', // Pago Pago
};

/** What changes in version 1's settings if their place is one of those cities. */
export function mendZone({place}: Fields): Fields {
  const stored = Object(place);
  const timeZone = MENDED_ZONES[[stored.lat, stored.lng].join()];
  return timeZone ? {place: {...stored, timeZone}} : {};
}
