import { createRequire } from 'node:module';

import { resolveProjectPath } from './locations.js';

const requireServerPackage = createRequire(resolveProjectPath('server/package.json'));

export const express = requireServerPackage('express');
export const sharp = requireServerPackage('sharp');
