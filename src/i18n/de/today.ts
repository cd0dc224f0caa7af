export const today = {
 "hijri": {
  "date": "{{day}}. {{month}} {{year}}",
  "months": "Muharram,Safar,Rabi I,Rabi II,Dschumada I,Dschumada II,Radschab,Scha’ban,Ramadan,Schawwal,Dhu l-Qa’da,Dhu l-Hiddscha"
 },
 "source": {
  "calculated": "Berechnet",
  "mosque": "Moschee",
  "unavailable": "Berechnet – Moscheezeiten nicht verfügbar"
 },
 "today": {
  "noPlace": "Ort festlegen",
  "changePlace": "Ort: {{place}}. Ändern",
  "setupBanner": "Wähle deinen Ort, um Gebetszeiten zu sehen und deinen Tag zu planen.",
  "previousDay": "Vorheriger Tag",
  "nextDay": "Nächster Tag",
  "pickDay": "Zu einem Datum springen",
  "backToToday": "Zurück zu heute",
  "countdown": "{{prayer}} in {{time}}",
  "adhan": "Adhan {{time}}",
  "jamaa": "Jamaa {{time}}",
  "iqama": "Iqama {{time}}",
  "estimated": "geschätzt",
  "zone": "Zeiten in der Zeitzone {{zone}}",
  "afterMidnight": "Es ist nach Mitternacht, und der {{day}} dauert bis Fajr.",
  "planComing": "{{day}} planen",
  "free": "{{duration}} frei",
  "full": "keine Zeit frei",
  "doneOf": "{{done}} von {{total}} erledigt",
  "add": "Aufgabe nach {{prayer}} hinzufügen",
  "now": "Jetzt, {{time}}",
  "beforeFajr": "Vor Fajr",
  "carried": "Übertragen",
  "replan": "Heute",
  "replanSpoken": "Heute erledigen: {{title}}",
  "showAll": "Mehr anzeigen",
  "firstTask": "Tippe neben einem Gebet auf +, um danach eine Aufgabe zu planen.",
  "moveToTomorrow": "Auf morgen verschieben",
  "moveToNextDay": "Auf den nächsten Tag verschieben",
  "moveToPrayer": "Zu einem anderen Gebet verschieben",
  "skip": "Diesmal auslassen",
  "skipped": "Ausgelassen: {{title}}",
  "duplicate": "Duplizieren"
 }
};
