import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import { formatSummary, summarizePanels } from './summary.js';

export const CONTACT_SHEET_FILE_NAME = 'contact-sheet.html';

const eta = new Eta({ views: fileURLToPath(new URL('.', import.meta.url)) });

/** Writes the contact sheet, and the same results as report.json. */
export async function writeReport(results, options) {
  const { outputDirectory, configuration, style, template } = options;
  const panels = results.flatMap((result) => result.panels);
  const report = {
    storyModelName: configuration.storyModel.name ?? 'server default',
    imageModelName: configuration.imageModel.name ?? 'server default',
    styleId: style.id,
    templateId: template.id,
    summary: summarizePanels(panels),
    results,
  };
  const contactSheet = eta.render('contact-sheet', { ...report, panels, formatSummary });
  await writeFile(join(outputDirectory, CONTACT_SHEET_FILE_NAME), contactSheet);
  await writeFile(join(outputDirectory, 'report.json'), JSON.stringify(report, null, 2));
}
