import {withSoftHyphens} from './syllables';

const broken = (text: string, lettersALine: number) =>
  withSoftHyphens(text, lettersALine).replaceAll('\u00ad', '-');

it('offers breaks in long words only', () => {
  expect(broken('Quartalsbericht und Einkaufen, appointments', 9)).toBe(
    'Quar-tals-bericht und Einkaufen, ap-point-ments',
  );
});

it('takes a doubtful break where no sure one is enough', () => {
  expect(broken('meeting groceries', 6)).toBe('mee-ting gro-ce-ries');
});

it.each([
  'Stel-lenan-zeige',
  'Jah-resab-schluss',
  'Ver-mes-sungsamt',
  'Gebetserin-nerun-gen',
  'Team-be-spre-chung',
])('does not part a compound beside its joint: %s', word => {
  expect(broken(word.replaceAll('-', ''), 10)).toBe(word);
});
