import * as de from './de';
import * as en from './en';
import * as es from './es';
import * as fr from './fr';
import * as it from './it';
import * as ja from './ja';
import * as ko from './ko';
import * as pt from './pt';

export const resources = { en, de, fr, es, it, pt, ja, ko };
