export const setup = {
 "language": {
  "label": "Language",
  "en": "English",
  "de": "Deutsch"
 },
 "setup": {
  "welcome": "Plan your day around the five prayers",
  "promise": "Works offline, with no account and no ads.",
  "start": "Start planning",
  "skip": "Skip for now",
  "title": "Prayer times",
  "location": "Location",
  "change": "Change",
  "useGps": "Use my location",
  "denied": "The app may not use your location. Search for your city instead.",
  "unavailable": "Your location could not be found. Search for your city instead.",
  "city": "City",
  "cityPlaceholder": "Search for your city",
  "noCity": "No such city in the list. Try a larger town nearby, or enter coordinates.",
  "typeCoordinates": "Enter coordinates",
  "placeName": "Name of the place (optional)",
  "lat": "Latitude",
  "lng": "Longitude",
  "latError": "Enter a latitude from −90 to 90, such as 52.52.",
  "lngError": "Enter a longitude from −180 to 180, such as 13.405.",
  "zone": "Time zone",
  "zoneHint": "Taken from the nearest city unless you type one.",
  "zoneError": "Enter a time zone such as Europe/Berlin.",
  "useCoordinates": "Use these coordinates",
  "near": "Near {{city}}",
  "preview": "Calculated for today",
  "method": "Calculation method",
  "methods": {
   "MWL": "Muslim World League",
   "ISNA": "ISNA (North America)",
   "Egypt": "Egyptian Survey Authority",
   "Makkah": "Umm al-Qura, Makkah",
   "Karachi": "University of Karachi"
  },
  "angles": "Fajr {{fajr}}°, Isha {{isha}}°",
  "angleAndInterval": "Fajr {{fajr}}°, Isha {{minutes}} min after Maghrib",
  "madhab": "Madhab for Asr",
  "madhabs": {
   "standard": "Standard",
   "hanafi": "Hanafi"
  },
  "madhabHint": "Standard is Shafi’i, Maliki and Hanbali. The Hanafi Asr is later.",
  "nights": "Short summer nights",
  "nightRules": {
   "whenNeeded": "A seventh of the night when needed",
   "allYear": "A seventh of the night all year"
  },
  "nightHint": "Far from the equator it may never get dark, and Fajr and Isha are estimated. The first rule can jump by hours overnight; the second changes gently.",
  "nightPreview": "{{date}}: Fajr {{fajr}}, Isha {{isha}}",
  "keepMosque": "Keep {{name}}?",
  "keepMosqueText": "It is in {{city}}. While you keep it, its times are shown instead of those of your new place.",
  "dropMosque": "Use calculated times",
  "keep": "Keep the mosque"
 }
};
