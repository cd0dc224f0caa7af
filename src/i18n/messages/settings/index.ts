import {backup} from './backup';
import {options} from './options';
import {recovery} from './recovery';

export const settings = {
  en: {...options.en, ...backup.en, ...recovery.en},
  de: {...options.de, ...backup.de, ...recovery.de},
};
