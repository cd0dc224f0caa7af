import {withSoftHyphens} from './syllables';

const broken = (text: string, lettersALine: number) =>
  withSoftHyphens(text, lettersALine).replaceAll('\u00ad', '-');

it('offers breaks in long words only', () => {
  expect(broken('Quartalsbericht und Einkaufen, appointments', 9)).toBe(
    'Quar-tals-bericht und Einkaufen, ap-point-ments',
  );
});

it.each([
  'Stel-lenan-zeige',
  'Jah-resab-schluss',
  'Ver-mes-sungsamt',
  'Gebetserin-nerun-gen',
  'Team-be-spre-chung',
])('does not part a compound beside its joint: %s', word => {
  expect(broken(word.replaceAll('-', ''), 6)).toBe(word);
});
