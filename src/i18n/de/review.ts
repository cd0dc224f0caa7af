export const review = {
  review: {
    invitation: 'Blick auf deine Gebete zurück, danke und plane voraus.',
    excused: 'Dieser Tag ist durch eine Pause entschuldigt.',
    grateful: 'Wofür bist du dankbar?',
    gratefulExample: 'Alhamdulillah für …',
    plan: 'Was nimmst du dir vor?',
    planExample: 'Morgen, in scha Allah, …',
    savedAsTyped: 'Wird beim Tippen gespeichert.',
    notSaved: 'Dieser Text ist noch nicht gespeichert.',
    cutOff:
      'Nur die ersten {{limit}} Zeichen werden gespeichert. Das sind {{length}}.',
    past: 'Frühere Rückblicke',
    nonePast: 'Hier erscheinen die Rückblicke früherer Tage.',
  },
};
