// Writes the app's API types and limits from the server's OpenAPI file.
// With --check, it writes nothing and fails when a generated file is out of date.
import { readFile, writeFile } from 'node:fs/promises';
import openapiTS, { astToString } from 'openapi-typescript';
import { parse } from 'yaml';

const OPENAPI_URL = new URL('../server/openapi.yaml', import.meta.url);
const OUTPUT_DIRECTORY = new URL('../src/services/api/', import.meta.url);
const HEADER = '// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.\n';

function extractLimits(document) {
  const { schemas } = document.components;
  const getLengthRange = ({ minLength = 0, maxLength }) => ({ minLength, maxLength });
  return {
    email: getLengthRange(schemas.Email),
    password: getLengthRange(schemas.Password),
    resetCode: getLengthRange(schemas.ResetCode),
    storyText: getLengthRange(schemas.StoryText),
    detailText: getLengthRange(schemas.DetailText),
    note: getLengthRange(schemas.Note),
    subjectName: getLengthRange(schemas.SubjectName),
    title: getLengthRange(schemas.Title),
    captionText: getLengthRange(schemas.CaptionText),
    balloonText: getLengthRange(schemas.BalloonText),
    soundEffect: getLengthRange(schemas.SoundEffect),
    dedication: {
      ...getLengthRange(schemas.Dedication),
      maxLineCount: schemas.Dedication['x-max-line-count'],
    },
    reportComment: getLengthRange(schemas.ReportRequest.properties.comment),
    reportReasons: schemas.ReportRequest.properties.reason.enum,
    balloonKinds: schemas.BalloonKind.enum,
    maxBalloonCount: schemas.BalloonList.maxItems,
    photo: document['x-photo-limits'],
    panelCounts: schemas.PanelCount.enum,
    pageGrids: document['x-page-grids'],
    initialFreeCredits: document['x-initial-free-credits'],
    allowances: document['x-allowances'],
    appLanguages: schemas.AppLanguage.enum,
    errorCodes: schemas.ErrorDetail.properties.code.enum,
  };
}

const document = parse(await readFile(OPENAPI_URL, 'utf8'));
const generatedFiles = {
  'schema.d.ts': HEADER + astToString(await openapiTS(OPENAPI_URL)),
  'limits.json': `${JSON.stringify(extractLimits(document), null, 2)}\n`,
};

for (const [fileName, content] of Object.entries(generatedFiles)) {
  const fileUrl = new URL(fileName, OUTPUT_DIRECTORY);
  if (!process.argv.includes('--check')) {
    await writeFile(fileUrl, content);
  } else if ((await readFile(fileUrl, 'utf8')) !== content) {
    console.error(`${fileName} does not match server/openapi.yaml. Run npm run generate:api.`);
    process.exitCode = 1;
  }
}
