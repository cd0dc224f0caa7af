import {defineMessages} from '../../defineMessages';

export const reviewMessages = defineMessages(
  {
    review: {
      invitation: 'Look back on your prayers, give thanks and plan ahead.',
      excused: 'This day is excused by a pause.',
      grateful: 'What are you grateful for?',
      gratefulExample: 'Alhamdulillah for …',
      plan: 'What do you plan next?',
      planExample: 'Tomorrow, in sha Allah, …',
      savedAsTyped: 'Saved as you type.',
      notSaved: 'This text is not saved yet.',
      cutOff:
        'Only the first {{limit}} characters are saved. This has {{length}}.',
      past: 'Past reviews',
      nonePast: 'Reviews of earlier days will be listed here.',
    },
  },
  {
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
  },
);
