export { default as auth } from './auth.json';
export { default as catalog } from './catalog.json';
export { default as common } from './common.json';
export { default as create } from './create.json';
export { default as errors } from './errors.json';
export { default as library } from './library.json';
export { default as paywall } from './paywall.json';
export { default as settings } from './settings.json';
