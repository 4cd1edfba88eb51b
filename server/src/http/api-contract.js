import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { parse } from 'yaml';

export const OPENAPI_PATH = fileURLToPath(new URL('../../openapi.yaml', import.meta.url));

const document = parse(readFileSync(OPENAPI_PATH, 'utf8'));

export const ALLOWANCES = document['x-allowances'];
export const API_SCHEMAS = document.components.schemas;
export const APP_LANGUAGES = API_SCHEMAS.AppLanguage.enum;
export const INITIAL_FREE_CREDITS = document['x-initial-free-credits'];
export const PAGE_GRIDS = document['x-page-grids'];
export const PHOTO_LIMITS = document['x-photo-limits'];
