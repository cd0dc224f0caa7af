/** Zones that phones with old zone data know only by another name. */
const OLDER_NAMES: Record<string, string> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'Etc/GMT+3',
  'America/Nuuk': 'America/Godthab',
  'America/Punta_Arenas': 'Etc/GMT+3',
  'Asia/Atyrau': 'Asia/Aqtau',
  'Asia/Famagusta': 'Asia/Nicosia',
  'Asia/Qostanay': 'Asia/Almaty',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
  'Europe/Saratov': 'Europe/Samara',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

function isKnown(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', {timeZone}));
  } catch {
    return false;
  }
}

const names = new Map<string, string>();

/** The name by which this device's `Intl` knows a zone, if it does. */
export function knownZoneName(timeZone: string): string | undefined {
  const name =
    names.get(timeZone) ??
    [timeZone, OLDER_NAMES[timeZone]].find(each => each && isKnown(each));
  if (name) {
    names.set(timeZone, name);
  }
  return name;
}
